import type { children as english } from '../en/children';
import type { ChineseTranslation } from '../types';

export const children: ChineseTranslation<typeof english> = {};
