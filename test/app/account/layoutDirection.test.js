import { waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { createFakeLayoutDirection } from '../../../dev/fakes/systemFakes.js';
import { draftChanged } from '../../../src/redux/drafts/draftsSlice';
import {
  alignLayoutDirection,
  restartForLanguage,
} from '../../../src/redux/preferences/layoutDirectionThunks';
import { applyPreferences } from '../../../src/redux/preferences/preferenceTasks';
import {
  preferencesChanged,
  preferencesReceived,
} from '../../../src/redux/preferences/preferencesSlice';
import LanguageRestartDialog from '../../../src/views/settings/LanguageRestartDialog';
import { createTestContext } from '../support/createTestContext';
import { pressButton } from '../support/interactions';
import { renderInApp } from '../support/renderInApp';

const createRightToLeftContext = () =>
  createTestContext({
    services: createFakeServices({
      layoutDirection: createFakeLayoutDirection({ direction: 'rtl' }),
    }),
  });

test('restarts left-to-right when it starts in English on a right-to-left device', async () => {
  const { store, services } = createRightToLeftContext();

  store.dispatch(applyPreferences());

  await waitFor(() => expect(services.layoutDirection.requestedDirections).toEqual(['ltr']));
});

test('does not restart again when a restart has not changed the direction', async () => {
  const { store, services } = createRightToLeftContext();
  await store.dispatch(alignLayoutDirection('en'));

  await store.dispatch(alignLayoutDirection('en'));

  expect(services.layoutDirection.requestedDirections).toEqual(['ltr']);
});

test('applies a language of the same direction at once', () => {
  const { store, i18n } = createTestContext();
  store.dispatch(applyPreferences());

  store.dispatch(preferencesChanged({ language: 'fr' }));

  expect(i18n.language).toBe('fr');
});

test('keeps the current language until the restart that Arabic needs', () => {
  const { store, i18n, services } = createTestContext();
  store.dispatch(applyPreferences());

  store.dispatch(preferencesChanged({ language: 'ar' }));

  expect(i18n.language).toBe('en');
  expect(services.layoutDirection.requestedDirections).toEqual([]);
});

test('stores the language and the drafts before it restarts', async () => {
  let entriesAtRestart;
  const onRestart = () => (entriesAtRestart = Object.fromEntries(services.storage.entries));
  const services = createFakeServices({
    layoutDirection: createFakeLayoutDirection({ onRestart }),
  });
  const { store } = createTestContext({ services });
  store.dispatch(draftChanged({ conversationId: 'group', text: 'See you at eight' }));
  store.dispatch(preferencesChanged({ language: 'ar' }));

  await store.dispatch(restartForLanguage());

  expect(JSON.parse(entriesAtRestart['device/preferences']).language).toBe('ar');
  expect(JSON.parse(entriesAtRestart['users/mira/drafts/group']).text).toBe('See you at eight');
});

test('offers a restart when Arabic is chosen on another device', async () => {
  const context = createTestContext();
  context.store.dispatch(preferencesReceived({ language: 'ar' }));
  renderInApp(<LanguageRestartDialog />, context);

  await pressButton('Restart');

  await waitFor(() =>
    expect(context.services.layoutDirection.requestedDirections).toEqual(['rtl']),
  );
});
