import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { createFakeLinks } from '../../../dev/fakes/systemFakes.js';
import { buildProfileLink } from '../../../src/text/profileLink';
import ProfileLinkHandler from '../../../src/views/friends/ProfileLinkHandler';
import { createTestContext } from '../support/createTestContext';
import { ANA } from '../support/exampleData';
import { renderInApp } from '../support/renderInApp';

const renderHandler = ({ isReady = true, initialUrl = null } = {}) => {
  const links = createFakeLinks(initialUrl);
  renderInApp(
    <ProfileLinkHandler isReady={isReady} />,
    createTestContext({ services: createFakeServices({ links }) }),
  );
  return url => act(async () => links.receiveUrl(url));
};

test('opens the profile of the link that started the app', async () => {
  renderHandler({ initialUrl: buildProfileLink(ANA) });

  expect(await screen.findByText('@ana_m')).toBeOnTheScreen();
});

test('shows the stored username, not the one in the link', async () => {
  const receiveUrl = renderHandler();

  await receiveUrl(buildProfileLink({ ...ANA, username: 'forged' }));

  expect(await screen.findByText('@ana_m')).toBeOnTheScreen();
});

test('opens no profile during onboarding', async () => {
  const receiveUrl = renderHandler({ isReady: false });

  await receiveUrl(buildProfileLink(ANA));

  expect(screen.queryByText('@ana_m')).not.toBeOnTheScreen();
});

test('opens a link that arrived during onboarding once that has finished', async () => {
  const receiveUrl = renderHandler({ isReady: false });
  await receiveUrl(buildProfileLink(ANA));

  screen.rerender(<ProfileLinkHandler isReady />);

  expect(await screen.findByText('@ana_m')).toBeOnTheScreen();
});

test('explains a malformed link', async () => {
  const receiveUrl = renderHandler();

  await receiveUrl('tillthen://user/');

  expect(await screen.findByText(/code or link is damaged/)).toBeOnTheScreen();
});
