import type { Excerpt, Review, Schemas } from '../api/types';

/** What a member writes about a book and can make public. */
export type BookItem = Review | Excerpt;

export type ItemKind = Schemas['ShareKind'];

export function isReview(item: BookItem): item is Review {
  return 'rating' in item;
}

export function getItemKind(item: BookItem): ItemKind {
  return isReview(item) ? 'review' : 'excerpt';
}

/** The timestamp that is shown and sorted by: a review's last edit, or an excerpt's creation. */
export function getItemTimestamp(item: BookItem): string {
  return isReview(item) ? item.updated_at : item.created_at;
}

export function sortItemsLatestFirst<Item extends BookItem>(items: Iterable<Item>): Item[] {
  return [...items].sort(
    (left, right) =>
      Date.parse(getItemTimestamp(right)) - Date.parse(getItemTimestamp(left)) ||
      (left.id < right.id ? -1 : 1),
  );
}

/** Rounded to one decimal. Null without reviews. */
export function calculateAverageRating(reviews: readonly Pick<Review, 'rating'>[]): number | null {
  if (reviews.length === 0) return null;
  const ratingSum = reviews.reduce((sum, review) => sum + review.rating, 0);
  return Math.round((ratingSum * 10) / reviews.length) / 10;
}
