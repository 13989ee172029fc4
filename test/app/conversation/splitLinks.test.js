import { splitLinks } from '../../../src/text/splitLinks';

const getUrls = text => splitLinks(text).flatMap(({ url }) => url ?? []);

test.each([
  ['see example.com/a.', 'https://example.com/a'],
  ['(http://example.com)', 'http://example.com'],
  ['mail ana@example.com', 'mailto:ana@example.com'],
])('finds the link in %j', (text, expectedUrl) => {
  expect(getUrls(text)).toEqual([expectedUrl]);
});

test.each(['file:///etc/hosts', 'ftp://example.com', 'example.com/\u202Egpj.exe'])(
  'leaves %j as text',
  text => {
    expect(getUrls(text)).toEqual([]);
  },
);

test('keeps every character of the text', () => {
  const text = '🎉 example.com and\nexample.org <b>';

  expect(
    splitLinks(text)
      .map(part => part.text)
      .join(''),
  ).toBe(text);
});
