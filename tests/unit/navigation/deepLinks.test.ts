import { parsePublicLink } from '../../../src/navigation/deepLinks';

const shareId = 'ab'.repeat(32);

function buildLink(serverUrl, id = shareId) {
  return `hearthleaf://public/${id}?server=${encodeURIComponent(serverUrl)}`;
}

test('a link gives its share id and normalized server address', () => {
  expect(parsePublicLink(`${buildLink('https://Books.test/api/')}&from=mail#top`, false)).toEqual({
    shareId,
    serverUrl: 'https://books.test/api',
  });
});

test('only a development build accepts HTTP', () => {
  const link = buildLink('http://books.test');
  expect(parsePublicLink(link, false)).toBeNull();
  expect(parsePublicLink(link, true)).not.toBeNull();
});

test.each([
  ['no server', `hearthleaf://public/${shareId}`],
  ['malformed percent-encoding', `hearthleaf://public/${shareId}?server=%E0%A4`],
  ['a short id', buildLink('https://books.test', 'abc')],
  ['a path in the id', buildLink('https://books.test', `${shareId}/../sync`)],
  ['user information', buildLink('https://books.test@other.test')],
  ['a query in the server address', buildLink('https://books.test/?next=')],
  ['a server that is not HTTP', buildLink('file:///books')],
  ['another route', `hearthleaf://books/${shareId}?server=books.test`],
])('a link with %s is invalid', (_name, link) => {
  expect(parsePublicLink(link, true)).toBeNull();
});
