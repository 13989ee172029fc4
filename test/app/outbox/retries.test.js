import { appStateChanged } from '../../../src/redux/connection/connectionSlice';
import { selectMessageById } from '../../../src/redux/messages/messagesSlice';
import { MINUTE_MS } from '../../../src/time/durations';
import { CONVERSATION_ID, createSender } from './support/createSender';

let sender;
let server;
let files;

beforeEach(async () => {
  sender = await createSender();
  server = sender.server;
  files = sender.services.files;
});

test('a lost response gives one message, with the first unlock time', async () => {
  server.failNext('sendMessage', 'dropResponse');
  await sender.sendText('Hi');
  const [{ id, unlockAt: expectedUnlockAt }] = server.messages;

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.messages).toHaveLength(1);
  expect(selectMessageById(sender.getState(), CONVERSATION_ID, id).unlockAt).toBe(expectedUnlockAt);
});

test.each(['sendRateLimited', 'serverError', 'unreachable'])('%s is retried', async reason => {
  server.failNext('sendMessage', reason, reason);
  await sender.sendText('Hi');

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.getSentTexts()).toEqual(['Hi']);
});

test('retries back off', async () => {
  server.failNext('sendMessage', ...Array(60).fill('dropRequest'));
  await sender.sendText('Hi');

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.getCalls('sendMessage').length).toBeLessThan(10);
});

test('a reconnection retries at once', async () => {
  server.failNext('sendMessage', 'dropRequest');
  await sender.sendText('Hi');

  await sender.setOnline(false);
  await sender.setOnline(true);

  expect(server.getSentTexts()).toEqual(['Hi']);
});

test('a return to the foreground retries at once', async () => {
  server.failNext('sendMessage', 'dropRequest');
  await sender.sendText('Hi');

  await sender.dispatch(appStateChanged(false));
  await sender.dispatch(appStateChanged(true));

  expect(server.getSentTexts()).toEqual(['Hi']);
});

test('a stalled conversation does not delay another', async () => {
  server.failNext('sendMessage', 'dropRequest');
  await sender.sendText('Stalled');

  await sender.sendText('Other', 'group');

  expect(server.getSentTexts()).toEqual(['Other']);
});

test('a failed upload keeps its position ahead of later texts', async () => {
  files.failNextTransfer(503);
  await sender.sendPhoto();
  await sender.sendText('Later');

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.messages.map(message => message.kind)).toEqual(['image', 'text']);
});

test('a finished upload is not repeated after a restart', async () => {
  server.failNext('sendMessage', 'dropRequest');
  await sender.sendPhoto();

  await sender.restart();

  expect(server.messages).toHaveLength(1);
  expect(files.uploads).toHaveLength(1);
});

test('an upload that the server has deleted is uploaded again', async () => {
  server.failNext('sendMessage', 'uploadNotFound');
  await sender.sendPhoto();

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(files.uploads).toHaveLength(2);
  expect(server.messages).toHaveLength(1);
});

test('a stopped outbox sends nothing more', async () => {
  server.failNext('sendMessage', 'dropRequest');
  await sender.sendText('Hi');

  sender.stop();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.messages).toEqual([]);
});
