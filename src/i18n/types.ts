export type Language = 'en' | 'zh';

/** The keys of `English` without the `_one` plural forms, which Chinese does not have. */
export type ChineseTranslation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : ChineseTranslation<English[Key]>;
};
