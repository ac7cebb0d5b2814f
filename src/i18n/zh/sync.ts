import type { sync as english } from '../en/sync';
import type { ChineseTranslation } from '../types';

export const sync: ChineseTranslation<typeof english> = {
  title: '未同步的更改',
};
