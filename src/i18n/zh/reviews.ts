import type { reviews as english } from '../en/reviews';
import type { ChineseTranslation } from '../types';

export const reviews: ChineseTranslation<typeof english> = {};
