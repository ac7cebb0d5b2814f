import type { words as english } from '../en/words';
import type { ChineseTranslation } from '../types';

export const words: ChineseTranslation<typeof english> = {};
