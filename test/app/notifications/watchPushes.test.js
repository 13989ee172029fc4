import { appStateChanged } from '../../../src/redux/connection/connectionSlice';
import { watchPushes } from '../../../src/redux/notifications/watchPushes';
import { createTestContext } from '../support/createTestContext';
import { ANA, MIRA } from '../support/exampleData';

/** Delivers a push to Mira's device, and returns the alerts that it shows. */
const deliverPush = ({ recipient, isForeground }) => {
  const { store, services } = createTestContext({ user: MIRA });
  store.dispatch(appStateChanged(isForeground));
  store.dispatch(watchPushes());
  services.pushService.receivePush({
    title: 'Yusuf',
    body: 'Unlocked',
    data: { notificationId: 'unlock', recipientId: recipient.id },
  });
  return services.pushService.shownAlerts;
};

test('a push is an alert in the background', () => {
  expect(deliverPush({ recipient: MIRA, isForeground: false })).toMatchObject([
    { id: 'unlock', title: 'Yusuf', body: 'Unlocked' },
  ]);
});

test('a push is dropped in the foreground', () => {
  expect(deliverPush({ recipient: MIRA, isForeground: true })).toEqual([]);
});

test('a push for the previous user of the device is dropped', () => {
  expect(deliverPush({ recipient: ANA, isForeground: false })).toEqual([]);
});
