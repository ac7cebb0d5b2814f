export const family = {
  title: 'Family',
} as const;
