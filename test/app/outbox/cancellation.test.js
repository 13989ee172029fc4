import { cancelSend } from '../../../src/redux/outbox/outboxThunks';
import { MINUTE_MS } from '../../../src/time/durations';
import { createSender } from './support/createSender';

let sender;
let server;
let files;

beforeEach(async () => {
  sender = await createSender();
  server = sender.server;
  files = sender.services.files;
});

test('a send that never left is erased without a request', async () => {
  await sender.setOnline(false);
  await sender.sendPhoto();

  await sender.dispatch(cancelSend(sender.getItems()[0].id));
  await sender.setOnline(true);

  expect([...server.getCalls('sendMessage'), ...server.getCalls('deleteMessage')]).toEqual([]);
  expect(files.getPaths()).toEqual([]);
});

test('an upload in progress is aborted', async () => {
  const upload = jest.spyOn(files, 'upload').mockReturnValue(new Promise(() => {}));
  await sender.sendPhoto();

  await sender.dispatch(cancelSend(sender.getItems()[0].id));

  expect(upload.mock.calls[0][0].signal.aborted).toBe(true);
});

test('a send that reached the server is deleted there, even after a restart', async () => {
  server.failNext('sendMessage', 'dropResponse');
  await sender.sendText('Oops');
  await sender.setOnline(false);

  await sender.dispatch(cancelSend(sender.getItems()[0].id));
  await sender.restart();
  await sender.setOnline(true);

  expect(server.messages).toMatchObject([{ isDeleted: true }]);
});

test('a request that commits after the cancellation is deleted too', async () => {
  server.failNext('sendMessage', 'timeout');
  await sender.sendText('Oops');
  await sender.dispatch(cancelSend(sender.getItems()[0].id));

  await server.callFunction('sendMessage', server.getCalls('sendMessage')[0]);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.messages).toMatchObject([{ isDeleted: true }]);
});

test('a cancellation ends once its request can no longer commit', async () => {
  server.failNext('sendMessage', 'dropRequest');
  await sender.sendText('Oops');
  const [{ id }] = sender.getItems();

  await sender.dispatch(cancelSend(id));
  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

  expect(sender.getStoredText()).not.toContain(id);
});

test('a send that was accepted meanwhile is reported as sent', async () => {
  await sender.sendText('Hi');

  const cancellation = sender.dispatch(cancelSend(server.messages[0].id));

  await expect(cancellation).rejects.toMatchObject({ reason: 'alreadySent' });
});
