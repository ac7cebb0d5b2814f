import { auth as enAuth } from './en/auth';
import { books as enBooks } from './en/books';
import { common as enCommon } from './en/common';
import { errors as enErrors } from './en/errors';
import { family as enFamily } from './en/family';
import { growth as enGrowth } from './en/growth';
import { profile as enProfile } from './en/profile';
import { reading as enReading } from './en/reading';
import { sync as enSync } from './en/sync';
import { auth as zhAuth } from './zh/auth';
import { books as zhBooks } from './zh/books';
import { common as zhCommon } from './zh/common';
import { errors as zhErrors } from './zh/errors';
import { family as zhFamily } from './zh/family';
import { growth as zhGrowth } from './zh/growth';
import { profile as zhProfile } from './zh/profile';
import { reading as zhReading } from './zh/reading';
import { sync as zhSync } from './zh/sync';

export const resources = {
  en: {
    translation: {
      auth: enAuth,
      books: enBooks,
      common: enCommon,
      errors: enErrors,
      family: enFamily,
      growth: enGrowth,
      profile: enProfile,
      reading: enReading,
      sync: enSync,
    },
  },
  zh: {
    translation: {
      auth: zhAuth,
      books: zhBooks,
      common: zhCommon,
      errors: zhErrors,
      family: zhFamily,
      growth: zhGrowth,
      profile: zhProfile,
      reading: zhReading,
      sync: zhSync,
    },
  },
};
