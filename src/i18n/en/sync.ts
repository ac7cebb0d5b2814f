export const sync = {
  title: 'Unsynced changes',
} as const;
