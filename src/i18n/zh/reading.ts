import type { reading as english } from '../en/reading';
import type { ChineseTranslation } from '../types';

export const reading: ChineseTranslation<typeof english> = {
  title: '阅读',
};
