const DAY_MS = 24 * 60 * 60 * 1000;
const LANGUAGES = { 'en-GB': 'English', 'fr-FR': 'French', 'es-ES': 'Spanish', 'ar-MA': 'Arabic' };
const PERMISSION_LABELS = { camera: 'Camera', microphone: 'Microphone', notifications: 'Alerts' };
const STATUS_LABELS = {
  notAsked: 'Not asked',
  granted: 'Granted',
  denied: 'Denied',
  blocked: 'Blocked',
  unavailable: 'Unavailable',
};

const Select = ({ label, value, labelByValue, onChange }) => (
  <label className="field">
    <small>{label}</small>
    <select value={value} onChange={event => onChange(event.target.value)}>
      {Object.entries(labelByValue).map(([optionValue, optionLabel]) => (
        <option key={optionValue} value={optionValue}>
          {optionLabel}
        </option>
      ))}
    </select>
  </label>
);

const Checkbox = ({ label, isChecked, onChange }) => (
  <label>
    <input type="checkbox" checked={isChecked} onChange={event => onChange(event.target.checked)} />{' '}
    {label}
  </label>
);

// On a phone, a permission changes in the system settings, while the app is in the background.
const changePermission = ({ permissions, appState }, name, status) => {
  const wasForeground = appState.isForeground();
  appState.setForeground(false);
  permissions.setStatus(name, status);
  appState.setForeground(wasForeground);
};

const DeviceControls = ({ phone: { services, update } }) => (
  <>
    <div className="row">
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <Select
          key={name}
          label={label}
          value={services.permissions.getStatus(name)}
          labelByValue={STATUS_LABELS}
          onChange={status => update(() => changePermission(services, name, status))}
        />
      ))}
    </div>
    <div className="row">
      <Checkbox
        label="Offline"
        isChecked={!services.network.isOnline()}
        onChange={isOffline => update(({ network }) => network.setOnline(!isOffline))}
      />
      <Checkbox
        label="Background"
        isChecked={!services.appState.isForeground()}
        onChange={isBackground => update(({ appState }) => appState.setForeground(!isBackground))}
      />
      <button onClick={() => services.deviceClock.shift(DAY_MS)}>Clock +1 day</button>
    </div>
  </>
);

const PhoneControls = ({ phone, accounts }) => (
  <section aria-label={phone.label}>
    <div className="row">
      <h2>{phone.label}</h2>
      <span className="row">
        <button onClick={phone.restart}>Restart</button>
        <button onClick={() => phone.reinstall({ login: '' })}>Fresh install</button>
      </span>
    </div>
    <div className="row">
      <Select
        label="Install as"
        value={phone.parameters.login}
        labelByValue={{
          '': 'Signed out',
          ...Object.fromEntries(accounts.map(({ uid, displayName }) => [uid, displayName])),
        }}
        onChange={login => phone.reinstall({ login })}
      />
      <Select
        label="Device language"
        value={phone.parameters.language}
        labelByValue={LANGUAGES}
        onChange={language => phone.reinstall({ language })}
      />
    </div>
    {phone.services && <DeviceControls phone={phone} />}
  </section>
);

export default PhoneControls;
