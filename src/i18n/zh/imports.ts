import type { imports as english } from '../en/imports';
import type { ChineseTranslation } from '../types';

export const imports: ChineseTranslation<typeof english> = {};
