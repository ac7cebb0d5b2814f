import type { Schemas } from '../../src/api/types';
import { demoBooks as books, type DemoBook } from './books';
import type { DemoText } from './demoText';
import { aliceText } from './texts/alice';
import { tangPoemsText } from './texts/tangPoems';

// Model-written. Days count back from today, which is 0.

const anna = 'anna@reed.example';
const tom = 'tom@reed.example';
const maya = 'maya@reed.example';
const xiulan = 'xiulan@reed.example';

export interface DemoTrack {
  email: string;
  book: DemoBook;
  kind: 'audio' | 'narration';
  title: string;
  /** In `assets/`. */
  fileName: string;
}

export interface DemoReview {
  email: string;
  book: DemoBook;
  daysAgo: number;
  rating: number;
  text: string;
}

export interface DemoExcerpt {
  email: string;
  source: DemoText;
  daysAgo: number;
  text: string;
  isPublic?: boolean;
}

export interface DemoWord {
  email: string;
  source: DemoText;
  daysAgo: number;
  /** The word as it occurs in `context`. The fake server's dictionary has its entry. */
  form: string;
  context: string;
  /** One a day, from the day after the word was saved. */
  results: Schemas['WordReviewRequest']['result'][];
}

export const demoTexts: DemoText[] = [aliceText, tangPoemsText];

export const demoTracks: DemoTrack[] = [
  {
    email: anna,
    book: books.alice,
    kind: 'audio',
    title: 'Down the Rabbit-Hole',
    fileName: 'down-the-rabbit-hole.mp3',
  },
  {
    email: maya,
    book: books.alice,
    kind: 'narration',
    title: 'How Doth the Little Crocodile',
    fileName: 'little-crocodile.m4a',
  },
];

export const demoReviews: DemoReview[] = [
  {
    email: anna,
    book: books.klara,
    daysAgo: 55,
    rating: 4,
    text: 'Quiet all the way through, and then the last chapter undid me.',
  },
  {
    email: anna,
    book: books.piranesi,
    daysAgo: 29,
    rating: 5,
    text: 'Read nothing about it first. I was lost for fifty pages and then did not want to leave. Tom, this one is next for you.',
  },
  {
    email: anna,
    book: books.charlottesWeb,
    daysAgo: 19,
    rating: 5,
    text: 'Even better than I remembered. I had to stop twice near the end.',
  },
  {
    email: maya,
    book: books.charlottesWeb,
    daysAgo: 14,
    rating: 4,
    text: 'Templeton is the funniest. One star off because of what happens to Charlotte.',
  },
  {
    email: maya,
    book: books.matilda,
    daysAgo: 56,
    rating: 5,
    text: 'The chocolate cake part is the best. I tried to tip a glass with my eyes but it did not work.',
  },
  { email: maya, book: books.wildRobot, daysAgo: 41, rating: 5, text: '' },
  {
    email: tom,
    book: books.hailMary,
    daysAgo: 47,
    rating: 4,
    text: 'A lot of arithmetic, and the best friendship I have read in years.',
  },
  {
    email: tom,
    book: books.endurance,
    daysAgo: 16,
    rating: 5,
    text: 'I will never complain about a cold bus stop again.',
  },
  {
    email: xiulan,
    book: books.oldPeking,
    daysAgo: 44,
    rating: 5,
    text: '读着读着就想起小时候住的胡同。等孙女再大一点，想和她一起读。',
  },
];

export const demoExcerpts: DemoExcerpt[] = [
  {
    email: anna,
    source: aliceText,
    daysAgo: 6,
    text: '“and what is the use of a book,” thought Alice, “without pictures or conversations?”',
    isPublic: true,
  },
  {
    email: maya,
    source: aliceText,
    daysAgo: 4,
    text: '“I can’t explain myself, I’m afraid, sir,” said Alice, “because I’m not myself, you see.”',
  },
  { email: xiulan, source: tangPoemsText, daysAgo: 9, text: '独在异乡为异客，每逢佳节倍思亲。' },
];

export const demoWords: DemoWord[] = [
  {
    email: anna,
    source: tangPoemsText,
    daysAgo: 9,
    form: '明月',
    context: '床前明月光，疑是地上霜。',
    results: ['known', 'known', 'known'],
  },
  {
    email: anna,
    source: tangPoemsText,
    daysAgo: 9,
    form: '故乡',
    context: '举头望明月，低头思故乡。',
    results: ['again', 'known'],
  },
  {
    email: anna,
    source: tangPoemsText,
    daysAgo: 5,
    form: '霜',
    context: '月落乌啼霜满天，江枫渔火对愁眠。',
    results: ['again'],
  },
  {
    email: anna,
    source: tangPoemsText,
    daysAgo: 1,
    form: '相思',
    context: '愿君多采撷，此物最相思。',
    results: [],
  },
  {
    email: anna,
    source: aliceText,
    daysAgo: 2,
    form: 'languid',
    context:
      'at last the Caterpillar took the hookah out of its mouth, and addressed her in a languid, sleepy voice.',
    results: [],
  },
  {
    email: maya,
    source: aliceText,
    daysAgo: 6,
    form: 'peeped',
    context: 'once or twice she had peeped into the book her sister was reading',
    results: ['known', 'known'],
  },
  {
    email: maya,
    source: aliceText,
    daysAgo: 6,
    form: 'curiosity',
    context: 'burning with curiosity, she ran across the field after it',
    results: ['again', 'known'],
  },
  {
    email: xiulan,
    source: aliceText,
    daysAgo: 3,
    form: 'remarkable',
    context: 'There was nothing so very remarkable in that',
    results: ['again'],
  },
];
