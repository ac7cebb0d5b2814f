import type { catalog as english } from '../en/catalog';
import type { ChineseTranslation } from '../types';

export const catalog: ChineseTranslation<typeof english> = {};
