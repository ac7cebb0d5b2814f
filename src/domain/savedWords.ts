import type { VocabWord, WordReview } from '../api/types';
import { foldText, splitFoldedWords } from './shelfSearch';
import { getMainMeaning } from './wordDefinition';

export const WORD_STATES = ['new', 'learning', 'known'] as const;
export const REVIEW_SESSION_SIZE = 20;

export type WordState = (typeof WORD_STATES)[number];
export type ReviewResult = WordReview['result'];

/** A word with what its reviews say about it. */
export interface SavedWord {
  word: VocabWord;
  state: WordState;
  reviewCount: number;
  lastReviewedAt: string | null;
}

export interface WordBook {
  id: string;
  /** The title that the book had when its latest word was saved, or when it was deleted. */
  title: string;
  wordCount: number;
}

function addReview(saved: SavedWord, review: WordReview): void {
  saved.reviewCount++;
  const { lastReviewedAt } = saved;
  if (lastReviewedAt === null || Date.parse(review.reviewed_at) >= Date.parse(lastReviewedAt)) {
    saved.lastReviewedAt = review.reviewed_at;
    saved.state = review.result === 'known' ? 'known' : 'learning';
  }
}

/** Returns the words of `memberId`, newest first. The latest review decides a word's state. */
export function listSavedWords(
  words: Iterable<VocabWord>,
  reviews: Iterable<WordReview>,
  memberId: string,
): SavedWord[] {
  const savedById = new Map<string, SavedWord>();
  for (const word of words) {
    if (word.member_id === memberId) {
      savedById.set(word.id, { word, state: 'new', reviewCount: 0, lastReviewedAt: null });
    }
  }
  for (const review of reviews) {
    const saved = savedById.get(review.word_id);
    if (saved) addReview(saved, review);
  }
  return [...savedById.values()]
    .map((saved) => ({ saved, createdAtMs: Date.parse(saved.word.created_at) }))
    .sort((a, b) => b.createdAtMs - a.createdAtMs)
    .map(({ saved }) => saved);
}

/** A null `bookId` keeps every word. */
export function filterWordsByBook(words: SavedWord[], bookId: string | null): SavedWord[] {
  return bookId === null ? words : words.filter(({ word }) => word.book_id === bookId);
}

export function groupWordsByState(words: SavedWord[]): Record<WordState | 'all', SavedWord[]> {
  const groups: Record<WordState, SavedWord[]> = { new: [], learning: [], known: [] };
  for (const saved of words) groups[saved.state].push(saved);
  return { ...groups, all: words };
}

export function listWordBooks(words: readonly SavedWord[]): WordBook[] {
  const booksById = new Map<string, WordBook>();
  for (const { word } of words) {
    const book = booksById.get(word.book_id);
    if (book) book.wordCount++;
    else booksById.set(word.book_id, { id: word.book_id, title: word.book_title, wordCount: 1 });
  }
  return [...booksById.values()];
}

// Rows are immutable, so each is folded once.
const searchTextByWord = new WeakMap<VocabWord, string>();

function getSearchText(word: VocabWord): string {
  let text = searchTextByWord.get(word);
  if (text === undefined) {
    const pinyins = word.readings.map(({ pinyin }) => pinyin.replace(/ /g, ''));
    text = foldText([word.headword, ...pinyins, getMainMeaning(word)].join(' '));
    searchTextByWord.set(word, text);
  }
  return text;
}

/** Matches the headword, the pinyin without tone marks, and the main meaning. */
export function searchWords(words: SavedWord[], query: string): SavedWord[] {
  const terms = splitFoldedWords(query);
  if (terms.length === 0) return words;
  return words.filter(({ word }) => terms.every((term) => getSearchText(word).includes(term)));
}

export function listDueWords(words: readonly SavedWord[]): SavedWord[] {
  return words.filter(({ state }) => state !== 'known');
}

function getLastReviewMs({ lastReviewedAt }: SavedWord): number {
  return lastReviewedAt === null ? 0 : Date.parse(lastReviewedAt);
}

/**
 * Returns one session's words, least recently reviewed first, and then oldest first. Known words
 * are used only when no other word is left.
 */
export function pickSessionWords(words: readonly SavedWord[]): SavedWord[] {
  const dueWords = listDueWords(words);
  return (dueWords.length > 0 ? dueWords : [...words])
    .sort(
      (a, b) =>
        getLastReviewMs(a) - getLastReviewMs(b) ||
        Date.parse(a.word.created_at) - Date.parse(b.word.created_at),
    )
    .slice(0, REVIEW_SESSION_SIZE);
}
