import fc from 'fast-check';
import { formatHref, resolveHref } from '../../../src/epub/href';

test.each([
  ['b.xhtml#note%201', 'OEBPS/text/b.xhtml', 'note 1'],
  ['../images/./A%26B.png?size=2', 'OEBPS/images/A&B.png', null],
  ['../../../../outside.css', 'outside.css', null],
  ['/root.css', 'root.css', null],
  ['#top', 'OEBPS/text/a.xhtml', 'top'],
  ['100%.xhtml', 'OEBPS/text/100%.xhtml', null],
  ['e%CC%81.xhtml', 'OEBPS/text/\u00e9.xhtml', null],
])('resolves %s', (href, path, fragment) => {
  expect(resolveHref('OEBPS/text/a.xhtml', href)).toEqual({ path, fragment });
});

test.each(['https://example.org/a', '//example.org/a', ' mailto:a@example.org'])(
  '%s is outside the book',
  (href) => {
    expect(resolveHref('a.xhtml', href)).toBeNull();
  },
);

test('a formatted href resolves to the same target', () => {
  const name = fc.stringMatching(/^[a-z章 %#?:&]{1,12}$/);
  fc.assert(
    fc.property(name, name, name, (directory, file, fragment) => {
      const target = { path: `${directory}/${file}`, fragment };
      expect(resolveHref('', formatHref(target))).toEqual(target);
    }),
    { seed: 1 },
  );
});
