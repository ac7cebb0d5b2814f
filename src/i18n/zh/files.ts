import type { files as english } from '../en/files';
import type { ChineseTranslation } from '../types';

export const files: ChineseTranslation<typeof english> = {};
