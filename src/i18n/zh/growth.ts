import type { growth as english } from '../en/growth';
import type { ChineseTranslation } from '../types';

export const growth: ChineseTranslation<typeof english> = {
  title: '成长',
};
