export const books = {
  title: 'Bookshelf',
} as const;
