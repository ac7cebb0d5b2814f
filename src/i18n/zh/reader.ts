import type { reader as english } from '../en/reader';
import type { ChineseTranslation } from '../types';

export const reader: ChineseTranslation<typeof english> = {};
