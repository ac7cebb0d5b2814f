import { readFileSync } from 'node:fs';
import licenses from '../../../src/features/about/licenses.json';

function removeLayout(text) {
  return text.replace(/-{10,}|\s/g, '');
}

test.each(Object.values(licenses))('About has the text of $sourcePath', (license) => {
  const expectedText = removeLayout(readFileSync(license.sourcePath, 'utf8'));

  expect(removeLayout(license.paragraphs.join(''))).toBe(expectedText);
});
