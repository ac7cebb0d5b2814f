import type { account as english } from '../en/account';
import type { ChineseTranslation } from '../types';

export const account: ChineseTranslation<typeof english> = {};
