import { buildProfileLink, parseProfileLink } from '../../../src/text/profileLink';
import { MIRA } from '../support/exampleData';

test('a link has the user id and the username', () => {
  expect(buildProfileLink(MIRA)).toBe('tillthen://user/mira?username=mira_2');
});

test.each([
  'tillthen://user/aB3?username=mira_2',
  'tillthen://user/aB3',
  'tillthen://user/aB3/?username=mira_2&source=poster',
  ' TILLTHEN://user/aB3\n',
])('%j is a link to user aB3', text => {
  expect(parseProfileLink(text)).toEqual({ userId: 'aB3' });
});

test.each(['', 'https://example.com/user/aB3', 'WIFI:S:Cafe;;', 'see tillthen://user/aB3'])(
  '%j is foreign',
  text => {
    expect(parseProfileLink(text)).toEqual({ reason: 'profileLinkForeign' });
  },
);

test.each([
  'tillthen://',
  'tillthen://user/',
  'tillthen://group/aB3',
  'tillthen://user/aB3/devices',
  'tillthen://user/..',
  'tillthen://user/a%2Fb',
])('%j is malformed', text => {
  expect(parseProfileLink(text)).toEqual({ reason: 'profileLinkMalformed' });
});
