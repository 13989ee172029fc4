import { callFakeServers, useRecords } from './fakeServers.js';
import PhoneControls from './PhoneControls.js';
import { usePhone } from './usePhone.js';

const MAX_RECORD_COUNT = 5;

const getNewest = records => records.slice(-MAX_RECORD_COUNT).reverse();

const formatTime = timeMs => new Date(timeMs).toLocaleTimeString();

const openPush = ({ phone, data }) =>
  phone.update(({ appState, pushService }) => {
    appState.setForeground(true);
    pushService.tapNotification(data);
  });

const Preview = ({ accounts }) => {
  const phones = [
    usePhone({ namespace: 'left', label: 'Left phone', defaultLogin: accounts[0].uid }),
    usePhone({ namespace: 'right', label: 'Right phone', defaultLogin: accounts[1].uid }),
  ];
  const findPhone = token => phones.find(phone => phone.services?.pushService.token === token);
  const pushes = useRecords('/pushes')
    .map(push => ({ ...push, phone: findPhone(push.token) }))
    .filter(push => push.phone);
  const mails = useRecords('/mail');

  return (
    <main>
      {phones.map(({ label, frameRef, initialUrl, services }) => (
        <iframe
          key={label}
          ref={frameRef}
          title={label}
          src={initialUrl}
          inert={services?.appState.isForeground() === false}
        />
      ))}
      <aside>
        <section>
          <h1>Tillthen preview</h1>
          <button className="primary" onClick={() => callFakeServers('POST', '/unlock')}>
            Make locked messages due now
          </button>
        </section>
        {phones.map(phone => (
          <PhoneControls key={phone.label} phone={phone} accounts={accounts} />
        ))}
        <section aria-label="Pushes">
          <h2>Pushes</h2>
          {pushes.length === 0 && <small>None yet. Click a push to open it on its phone.</small>}
          {getNewest(pushes).map(push => (
            <button key={push.sequence} className="record" onClick={() => openPush(push)}>
              <small>
                {push.phone.label} · {formatTime(push.sentAt)}
              </small>
              <b>{push.title}</b>
              {push.body}
            </button>
          ))}
        </section>
        <section aria-label="Mailbox">
          <h2>Mailbox</h2>
          {mails.length === 0 && <small>None yet. Sign-in codes and reports arrive here.</small>}
          {getNewest(mails).map(mail => (
            <p key={mail.sequence} className="record">
              <small>
                {mail.to} · {formatTime(mail.sentAt)}
              </small>
              <b>{mail.subject}</b>
              {mail.text.trim()}
            </p>
          ))}
        </section>
      </aside>
    </main>
  );
};

export default Preview;
