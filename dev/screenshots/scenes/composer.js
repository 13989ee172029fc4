import {
  attachPhoto,
  openLockTimePicker,
  recordVoiceNote,
  sendDraft,
  waitForPhoto,
  waitForRecording,
} from '../../../test/acceptance/support/composer.js';
import {
  arrangeChat,
  arrangePastMessage,
  longPress,
  openChat,
} from '../../../test/acceptance/support/conversation.js';
import { abortRequest, ignoreRequest } from '../sceneSteps.js';

const LONG_TEXT = 'I’m writing this down now so that I can’t pretend later that I knew all along. ';

const openConversation = async (openPhone, { messages = [], ...phoneOptions } = {}) => {
  const { ana, mira, conversationId } = await arrangeChat({ username: 'ana_m' });
  for (const { isOwn, ...message } of [{ text: 'This wait is cruel' }, ...messages]) {
    await arrangePastMessage({ conversationId, sender: isOwn ? mira : ana, ...message });
  }
  const phone = await openPhone({ user: mira, ...phoneOptions });
  await openChat(phone.page, 'Ana');
  await phone.page.getByRole('textbox').waitFor();
  const press = name => phone.page.getByRole('button', { name, exact: true }).last().click();
  return { ...phone, press };
};

const refuseSends = (page, reason) =>
  page.route('**/sendMessage', route =>
    route.fulfill({
      status: 400,
      json: { error: { status: 'INVALID_ARGUMENT', message: reason, details: { reason } } },
    }),
  );

export const scenes = {
  durationPicker: async ({ openPhone, t }) => {
    const phone = await openConversation(openPhone);
    await openLockTimePicker(phone.page, t);
    await phone.page.getByRole('radio').first().click();
  },

  dateAndTimePicker: async ({ openPhone, t }) => {
    const phone = await openConversation(openPhone);
    await openLockTimePicker(phone.page, t);
    await phone.page.getByRole('tab', { name: t('composer.picker.modes.unlockTime') }).click();
    await phone.page.getByText(t('time.tomorrow'), { exact: true }).click();
  },

  twelveHourPicker: async ({ openPhone, t }) => {
    const { page, evaluate } = await openConversation(openPhone);
    await evaluate(({ device }) => {
      device.uses24HourClock = () => false;
    });
    await openLockTimePicker(page, t);
    await page.getByRole('tab', { name: t('composer.picker.modes.unlockTime') }).click();
  },

  photoDraft: async ({ openPhone, t }) => {
    const phone = await openConversation(openPhone);
    await attachPhoto(phone.page, t);
    await phone.page.getByRole('textbox').fill(LONG_TEXT);
  },

  textTooLong: async ({ openPhone, t }) => {
    const { page } = await openConversation(openPhone);
    await longPress(page.getByRole('group', { name: 'This wait is cruel' }));
    await page.getByRole('button', { name: t('conversation.actions.reply'), exact: true }).click();
    await page.getByRole('textbox').fill(LONG_TEXT.repeat(52));
    await page.getByText(t('errors.textTooLong')).waitFor();
  },

  photoSource: async ({ openPhone, t }) => {
    const { press } = await openConversation(openPhone);
    await press(t('composer.photo.add'));
  },

  recordingWhileHolding: async ({ openPhone, t }) => {
    const { page } = await openConversation(openPhone);
    await page.getByRole('button', { name: t('composer.voice.record') }).hover();
    await page.mouse.down();
    await waitForRecording(page);
  },

  recordingHandsFree: async ({ openPhone, t }) => {
    const { page, press } = await openConversation(openPhone);
    await press(t('composer.voice.record'));
    await waitForRecording(page);
  },

  voiceDraft: async ({ openPhone, t }) => {
    const { page } = await openConversation(openPhone);
    await recordVoiceNote(page, t);
  },

  recordingInterrupted: async ({ openPhone, t }) => {
    const { page, press, evaluate } = await openConversation(openPhone);
    await press(t('composer.voice.record'));
    await waitForRecording(page);
    await evaluate(({ audioRecorder }) => audioRecorder.interrupt());
    await page.getByText(t('composer.voice.interrupted')).waitFor();
  },

  microphoneDenied: async ({ openPhone, t }) => {
    const { press } = await openConversation(openPhone, { permissions: { microphone: 'denied' } });
    await press(t('composer.voice.unavailable'));
  },

  cameraDenied: async ({ openPhone, t }) => {
    const { page, press, evaluate } = await openConversation(openPhone);
    await evaluate(({ imagePicker }) => imagePicker.failNextPick('cameraPermissionDenied'));
    await press(t('composer.photo.add'));
    await press(t('composer.photo.camera'));
    await page.getByText(t('composer.permissions.camera.title')).waitFor();
  },

  discardRecording: async ({ openPhone, t }) => {
    const { page, press } = await openConversation(openPhone);
    await recordVoiceNote(page, t);
    await press(t('composer.voice.discard'));
  },

  queued: async ({ openPhone, t }) => {
    const phone = await openConversation(openPhone);
    await phone.setOnline(false);
    await attachPhoto(phone.page, t);
    await sendDraft(phone.page, t, 'Guess where');
  },

  cancelSend: async ({ openPhone, t }) => {
    const phone = await openConversation(openPhone);
    await phone.page.route('**/sendMessage', ignoreRequest);
    await sendDraft(phone.page, t, 'Guess where');
    await phone.press(t('composer.outbox.cancel'));
  },

  failed: async ({ openPhone, t }) => {
    const phone = await openConversation(openPhone);
    await refuseSends(phone.page, 'lockTooShort');
    await recordVoiceNote(phone.page, t);
    await sendDraft(phone.page, t, 'Happy birthday! Sound on 🎂');
    await phone.page.getByText(t('composer.outbox.notSent')).nth(1).waitFor();
  },

  media: async ({ openPhone, t }) => {
    const messages = [{ kind: 'image' }, { kind: 'voice' }, { kind: 'voice', isOwn: true }];
    const { page } = await openConversation(openPhone, { messages });
    await page
      .getByRole('slider', { name: t('media.seek') })
      .first()
      .click();
    await waitForPhoto(page, t);
  },

  photoFailed: async ({ openPhone, t }) => {
    const { ana, mira, conversationId } = await arrangeChat({ username: 'ana_m' });
    await arrangePastMessage({ conversationId, sender: ana, kind: 'image' });
    const { page } = await openPhone({ user: mira });
    await page.route('**/getMediaLink', abortRequest);
    await openChat(page, 'Ana');
    await page.getByText(t('media.photoFailed')).waitFor();
  },

  photoViewer: async ({ openPhone, t }) => {
    const { page, press } = await openConversation(openPhone, { messages: [{ kind: 'image' }] });
    await waitForPhoto(page, t);
    await press(t('media.openPhoto'));
  },
};
