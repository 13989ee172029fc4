import { pressButton } from '../support/interactions';
import { renderSocialScreen } from '../support/renderSocialScreen';

test('copies the username', async () => {
  const { services } = await renderSocialScreen('MyQr');

  await pressButton('Copy username');

  expect(services.clipboard.copiedTexts).toEqual(['@mira_2']);
});

test('shares an invitation with the profile link', async () => {
  const { services } = await renderSocialScreen('MyQr');

  await pressButton('Share');

  expect(services.sharing.sharedTexts).toEqual([
    'Add me on Tillthen: @mira_2\ntillthen://user/mira?username=mira_2',
  ]);
});
