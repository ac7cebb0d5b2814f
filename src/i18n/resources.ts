import { account as enAccount } from './en/account';
import { audio as enAudio } from './en/audio';
import { auth as enAuth } from './en/auth';
import { books as enBooks } from './en/books';
import { catalog as enCatalog } from './en/catalog';
import { children as enChildren } from './en/children';
import { common as enCommon } from './en/common';
import { errors as enErrors } from './en/errors';
import { family as enFamily } from './en/family';
import { files as enFiles } from './en/files';
import { growth as enGrowth } from './en/growth';
import { imports as enImports } from './en/imports';
import { profile as enProfile } from './en/profile';
import { reader as enReader } from './en/reader';
import { reading as enReading } from './en/reading';
import { reviews as enReviews } from './en/reviews';
import { sync as enSync } from './en/sync';
import { words as enWords } from './en/words';
import { account as zhAccount } from './zh/account';
import { audio as zhAudio } from './zh/audio';
import { auth as zhAuth } from './zh/auth';
import { books as zhBooks } from './zh/books';
import { catalog as zhCatalog } from './zh/catalog';
import { children as zhChildren } from './zh/children';
import { common as zhCommon } from './zh/common';
import { errors as zhErrors } from './zh/errors';
import { family as zhFamily } from './zh/family';
import { files as zhFiles } from './zh/files';
import { growth as zhGrowth } from './zh/growth';
import { imports as zhImports } from './zh/imports';
import { profile as zhProfile } from './zh/profile';
import { reader as zhReader } from './zh/reader';
import { reading as zhReading } from './zh/reading';
import { reviews as zhReviews } from './zh/reviews';
import { sync as zhSync } from './zh/sync';
import { words as zhWords } from './zh/words';

export const resources = {
  en: {
    translation: {
      account: enAccount,
      audio: enAudio,
      auth: enAuth,
      books: enBooks,
      catalog: enCatalog,
      children: enChildren,
      common: enCommon,
      errors: enErrors,
      family: enFamily,
      files: enFiles,
      growth: enGrowth,
      imports: enImports,
      profile: enProfile,
      reader: enReader,
      reading: enReading,
      reviews: enReviews,
      sync: enSync,
      words: enWords,
    },
  },
  zh: {
    translation: {
      account: zhAccount,
      audio: zhAudio,
      auth: zhAuth,
      books: zhBooks,
      catalog: zhCatalog,
      children: zhChildren,
      common: zhCommon,
      errors: zhErrors,
      family: zhFamily,
      files: zhFiles,
      growth: zhGrowth,
      imports: zhImports,
      profile: zhProfile,
      reader: zhReader,
      reading: zhReading,
      reviews: zhReviews,
      sync: zhSync,
      words: zhWords,
    },
  },
};
