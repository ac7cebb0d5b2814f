import { i18n, resolveLanguage } from '../../../src/i18n/i18n';
import { createFormatters } from '../../../src/i18n/useFormatters';

const english = createFormatters(i18n.getFixedT('en'), 'en');
const chinese = createFormatters(i18n.getFixedT('zh'), 'zh');

test('a long date follows the language', () => {
  expect(english.formatDate('2027-01-04')).toBe('January 4, 2027');
  expect(chinese.formatDate('2027-01-04')).toBe('2027年1月4日');
});

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-04', 'Jan 4'],
  ['2026-12-31', 'Dec 31, 2026'],
])('on 2027-01-11, the relative date of %s is %s', (date, expectedText) => {
  expect(english.formatRelativeDate(date, '2027-01-11')).toBe(expectedText);
});

test.each([
  [0, '0 min'],
  [120, '2 h'],
  [412, '6 h 52 min'],
])('%d minutes is %s', (minutes, expectedText) => {
  expect(english.formatMinutes(minutes)).toBe(expectedText);
});

test.each([
  [['fr-FR', 'zh-Hans-CN', 'en-US'], 'zh'],
  [['en-GB', 'zh-CN'], 'en'],
  [['fr-FR'], 'en'],
])('language tags %j resolve to %s', (languageTags, expectedLanguage) => {
  expect(resolveLanguage(languageTags)).toBe(expectedLanguage);
});
