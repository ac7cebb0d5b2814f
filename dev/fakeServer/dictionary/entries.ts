import type { Schemas } from '../../../src/api/types';
import type { DictionaryEntry } from '../../../src/domain/lookup/types';

/** Syllables with tone marks, separated by spaces, and then the definitions. */
type ReadingSpec = [pinyin: string, ...definitions: string[]];

/** The combining macron, acute, caron and grave, which mark tones 1 to 4. */
const toneMarks = ['\u0304', '\u0301', '\u030c', '\u0300'];
const neutralTone = 5;

function getTone(syllable: string): number {
  const index = toneMarks.findIndex((mark) => syllable.normalize('NFD').includes(mark));
  return index === -1 ? neutralTone : index + 1;
}

function buildReading([pinyin, ...definitions]: ReadingSpec): Schemas['DictionaryReading'] {
  const syllables = pinyin.split(' ').map((text) => ({ pinyin: text, tone: getTone(text) }));
  return { pinyin, tone: syllables[0]?.tone ?? neutralTone, syllables, definitions };
}

function defineChinese(
  headword: string,
  firstReading: ReadingSpec,
  ...otherReadings: ReadingSpec[]
): DictionaryEntry {
  return {
    headword,
    lang: 'zh',
    readings: [firstReading, ...otherReadings].map(buildReading),
    senses: [],
    definition: firstReading.slice(1).join('; '),
  };
}

function defineEnglish(
  headword: string,
  partOfSpeech: Schemas['PartOfSpeech'],
  definition: string,
): DictionaryEntry {
  const senses = [{ part_of_speech: partOfSpeech, definition }];
  return { headword, lang: 'en', readings: [], senses, definition };
}

/** Model-written, for words of the demo books and of the tests. */
const entries: DictionaryEntry[] = [
  defineChinese('银行', ['yín háng', 'bank']),
  defineChinese('行', ['xíng', 'to walk', 'to go', 'all right'], ['háng', 'row', 'profession']),
  defineChinese('长', ['cháng', 'long'], ['zhǎng', 'to grow', 'elder']),
  defineChinese('学', ['xué', 'to learn', 'to study']),
  defineChinese('学习', ['xué xí', 'to learn', 'to study']),
  defineChinese('朋友', ['péng you', 'friend']),
  defineChinese('月', ['yuè', 'moon', 'month']),
  defineChinese('明月', ['míng yuè', 'bright moon']),
  defineChinese('故乡', ['gù xiāng', 'hometown', 'native place']),
  defineChinese('霜', ['shuāng', 'frost']),
  defineChinese('春', ['chūn', 'spring']),
  defineChinese('黄河', ['Huáng Hé', 'Yellow River']),
  defineChinese('瀑布', ['pù bù', 'waterfall']),
  defineChinese('相思', ['xiāng sī', 'to yearn for someone']),
  defineChinese('书', ['shū', 'book', 'letter', 'to write']),
  defineEnglish('bank', 'noun', 'the sloping land beside a river'),
  defineEnglish('book', 'noun', 'a written work of pages bound together'),
  defineEnglish('conversation', 'noun', 'talk between two or more people'),
  defineEnglish('curiosity', 'noun', 'a strong wish to know or learn something'),
  defineEnglish('daisy', 'noun', 'a small flower with white petals and a yellow centre'),
  defineEnglish('hookah', 'noun', 'a pipe with a long tube that draws smoke through water'),
  defineEnglish('languid', 'adjective', 'slow and without energy'),
  defineEnglish('marmalade', 'noun', 'a jam made from oranges or other citrus fruit'),
  defineEnglish('peep', 'verb', 'to look quickly and secretly'),
  defineEnglish('rabbit', 'noun', 'a burrowing animal with long ears and a short tail'),
  defineEnglish('remarkable', 'adjective', 'unusual enough to be noticed'),
  defineEnglish('run', 'verb', 'to move faster than a walk'),
  defineEnglish('saw', 'noun', 'a tool with a toothed blade for cutting'),
  defineEnglish('see', 'verb', 'to notice with the eyes'),
  defineEnglish('waistcoat', 'noun', 'a sleeveless garment worn under a jacket'),
];

const headwordsByInflection = new Map([
  ['books', 'book'],
  ['conversations', 'conversation'],
  ['daisies', 'daisy'],
  ['peeped', 'peep'],
  ['rabbits', 'rabbit'],
  ['ran', 'run'],
  ['saw', 'see'],
  ['seen', 'see'],
]);

/** Every form that has entries. */
export const dictionaryForms: string[] = [
  ...new Set([...entries.map(({ headword }) => headword), ...headwordsByInflection.keys()]),
];

/** The base word of an inflected form is first. */
export function findEntries(form: string): DictionaryEntry[] {
  return [headwordsByInflection.get(form), form].flatMap((headword) =>
    entries.filter((entry) => entry.headword === headword),
  );
}
