import type { auth as english } from '../en/auth';
import type { ChineseTranslation } from '../types';

export const auth: ChineseTranslation<typeof english> = {
  title: '登录',
};
