export function WordReviewScreen(): null {
  return null;
}
