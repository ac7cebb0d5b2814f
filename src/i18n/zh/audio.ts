import type { audio as english } from '../en/audio';
import type { ChineseTranslation } from '../types';

export const audio: ChineseTranslation<typeof english> = {};
