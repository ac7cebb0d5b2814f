import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { resources } from '../../../src/i18n/resources';

const sourceText = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter((fileName) => /\.tsx?$/.test(fileName))
  .map((fileName) => readFileSync(path.join('src', fileName), 'utf8'))
  .join('\n');

/** Each template such as `files.kinds.${kind}`, as a pattern for the keys that it can produce. */
const templatePatterns = [...sourceText.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
  ([, template]) => {
    const literalParts = template.split(/\$\{[^}]*\}/).map((part) => part.replace(/\W/g, '\\$&'));
    return new RegExp(`^${literalParts.join('.+')}$`);
  },
);

function listKeys(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name.replace(/_(one|other)$/, '')
      : listKeys(value, `${prefix}${name}.`),
  );
}

function isKeyUsed(key) {
  const parentKey = key.slice(0, key.lastIndexOf('.'));
  return (
    sourceText.includes(`'${key}'`) ||
    sourceText.includes(`'${parentKey}', { returnObjects: true }`) ||
    templatePatterns.some((pattern) => pattern.test(key))
  );
}

test('every translation key is used', () => {
  const keys = listKeys(resources.en.translation);

  expect(keys.filter((key) => !isKeyUsed(key))).toEqual([]);
});
