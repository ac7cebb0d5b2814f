import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { findEntries } from '../fakeServer/dictionary/entries';
import type { ApiMember } from './apiActions';
import {
  demoExcerpts,
  demoReviews,
  demoTexts,
  demoTracks,
  demoWords,
  type DemoExcerpt,
  type DemoReview,
  type DemoTrack,
  type DemoWord,
} from './content';
import {
  createExcerpt,
  createWordReview,
  publishShare,
  saveReview,
  saveWord,
  uploadFile,
} from './contentActions';
import { buildDemoEpub, locatePassage, type DemoText } from './demoText';
import { getWriteTime } from './writeTime';

export interface SeedContext {
  owner: ApiMember;
  today: string;
  /** `email` is the untagged address of a demo member. */
  getMember(email: string): ApiMember;
  getBookId(title: string): string;
}

async function seedTrack(seed: SeedContext, { email, book, ...fields }: DemoTrack): Promise<void> {
  const bytes = await readFile(path.join(__dirname, 'assets', fields.fileName));
  await uploadFile(seed.getMember(email), seed.getBookId(book.title), { ...fields, bytes });
}

async function seedReview(seed: SeedContext, review: DemoReview): Promise<void> {
  await saveReview(seed.getMember(review.email), seed.getBookId(review.book.title), {
    rating: review.rating,
    text: review.text,
    changed_at: getWriteTime(seed.today, review.daysAgo).changed_at,
  });
}

async function seedExcerpt(seed: SeedContext, excerpt: DemoExcerpt, fileId: string): Promise<void> {
  const member = seed.getMember(excerpt.email);
  const { chapterTitle, cfi } = locatePassage(excerpt.source, excerpt.text);
  const excerptId = await createExcerpt(member, seed.getBookId(excerpt.source.book.title), {
    text: excerpt.text,
    location: chapterTitle,
    epub_cfi: cfi,
    epub_file_id: fileId,
    changed_at: getWriteTime(seed.today, excerpt.daysAgo).changed_at,
  });
  if (excerpt.isPublic) {
    await publishShare(member, 'excerpt', excerptId);
  }
}

async function seedWord(seed: SeedContext, word: DemoWord, fileId: string): Promise<void> {
  const [entry] = findEntries(word.form);
  if (!entry) {
    throw new Error(`The fake dictionary has no entry for form "${word.form}"`);
  }
  const member = seed.getMember(word.email);
  const wordId = await saveWord(member, seed.getBookId(word.source.book.title), {
    headword: entry.headword,
    lang: entry.lang,
    readings: entry.readings,
    chosen_reading_index: entry.readings.length > 0 ? 0 : null,
    definition: entry.definition,
    context: word.context,
    epub_cfi: locatePassage(word.source, word.form, word.context).cfi,
    epub_file_id: fileId,
    changed_at: getWriteTime(seed.today, word.daysAgo).changed_at,
  });
  for (const [index, result] of word.results.entries()) {
    const { changed_at } = getWriteTime(seed.today, word.daysAgo - index - 1);
    await createWordReview(member, wordId, { result, reviewed_at: changed_at });
  }
}

/** Attaches the EPUB of `text`, then saves the excerpts and words that refer to it. */
async function seedText(seed: SeedContext, text: DemoText): Promise<void> {
  const fileId = await uploadFile(seed.owner, seed.getBookId(text.book.title), {
    kind: 'epub',
    fileName: `${text.book.title}.epub`,
    bytes: buildDemoEpub(text),
  });
  for (const excerpt of demoExcerpts.filter(({ source }) => source === text)) {
    await seedExcerpt(seed, excerpt, fileId);
  }
  for (const word of demoWords.filter(({ source }) => source === text)) {
    await seedWord(seed, word, fileId);
  }
}

/** Adds the files, reviews, excerpts and saved words to a demo family that has its books. */
export async function seedContent(seed: SeedContext): Promise<void> {
  await Promise.all([
    ...demoTexts.map((text) => seedText(seed, text)),
    ...demoTracks.map((track) => seedTrack(seed, track)),
    ...demoReviews.map((review) => seedReview(seed, review)),
  ]);
}
