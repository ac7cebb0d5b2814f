import type { profile as english } from '../en/profile';
import type { ChineseTranslation } from '../types';

export const profile: ChineseTranslation<typeof english> = {
  title: '我的',
};
