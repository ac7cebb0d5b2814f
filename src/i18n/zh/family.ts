import type { family as english } from '../en/family';
import type { ChineseTranslation } from '../types';

export const family: ChineseTranslation<typeof english> = {
  title: '家庭',
};
