import { replyChosen } from '../../../src/redux/drafts/draftsSlice';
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

test('an accepted send becomes a locked message', async () => {
  await sender.sendText('Hi');

  const message = selectMessageById(sender.getState(), CONVERSATION_ID, server.messages[0].id);
  expect(message).toMatchObject({ state: 'locked', content: null });
  expect(sender.getItems()).toEqual([]);
});

test('an accepted send leaves no content on the device', async () => {
  await sender.typeText('A secret');
  await sender.sendPhoto();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(sender.getStoredText()).not.toContain('A secret');
  expect(files.getPaths()).toEqual([]);
});

test('no request leaves before the send is stored', async () => {
  sender.services.storage.setItem = () => Promise.reject(new Error('The disk is full'));

  await expect(sender.sendText('Hi')).rejects.toThrow('The disk is full');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.getCalls('sendMessage')).toEqual([]);
  expect(sender.getItems()).toMatchObject([{ text: 'Hi', status: 'queued' }]);
});

test('a photo with text is sent as the photo, which is the reply, and then the text', async () => {
  await sender.dispatch(replyChosen({ conversationId: CONVERSATION_ID, messageId: 'original' }));
  await sender.typeText('Look');

  await sender.sendPhoto();

  expect(server.messages).toMatchObject([
    { kind: 'image', replyToId: 'original' },
    { kind: 'text', text: 'Look', replyToId: null },
  ]);
});

test('a long queue stays far below the 2 MB limit of a key', async () => {
  await sender.setOnline(false);

  for (let index = 0; index < 150; index += 1) {
    await sender.sendText('😀'.repeat(4000));
  }

  const sizes = [...sender.services.storage.entries.values()].map(text => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(20000);
});

test('a corrupt key loses only its own item', async () => {
  await sender.setOnline(false);
  await sender.sendText('Corrupt');
  await sender.sendText('Intact');
  sender.services.storage.entries.set(`users/mira/outbox/${sender.getItems()[0].id}`, '{');

  await sender.restart();

  expect(sender.getItems()).toMatchObject([{ text: 'Intact' }]);
});
