import { z } from 'zod';

export const READER_MODES = ['paged', 'scroll'] as const;
export const READER_FONTS = ['publisher', 'literata', 'sans'] as const;
export const READER_THEME_NAMES = ['paper', 'sepia', 'dark', 'black'] as const;

export type ReaderThemeName = (typeof READER_THEME_NAMES)[number];

export const SETTING_RANGES = {
  padTop: { min: 0, max: 64, step: 4, initial: 12 },
  padBottom: { min: 0, max: 64, step: 4, initial: 56 },
  barOffset: { min: 0, max: 80, step: 8, initial: 0 },
  overlayOpacity: { min: 0, max: 1, step: 0.1, initial: 1 },
  barFontSize: { min: 10, max: 20, step: 1, initial: 12 },
  fontScale: { min: 0.7, max: 2.5, step: 0.1, initial: 1 },
  lineSpacing: { min: 1.2, max: 2.2, step: 0.1, initial: 1.6 },
} as const;

export type NumericSettingName = keyof typeof SETTING_RANGES;

/** Rounds to two decimals, so that repeated steps of 0.1 reach a bound exactly. */
function createClampedSchema(name: NumericSettingName): z.ZodType<number> {
  const { min, max, initial } = SETTING_RANGES[name];
  return z
    .number()
    .catch(initial)
    .transform((value) => Math.min(Math.max(Math.round(value * 100) / 100, min), max));
}

const readerSettingsSchema = z.object({
  mode: z.enum(READER_MODES).catch('paged'),
  font: z.enum(READER_FONTS).catch('publisher'),
  /** Null follows the app's colour scheme. */
  theme: z.enum(READER_THEME_NAMES).nullable().catch(null),
  padTop: createClampedSchema('padTop'),
  padBottom: createClampedSchema('padBottom'),
  barOffset: createClampedSchema('barOffset'),
  overlayOpacity: createClampedSchema('overlayOpacity'),
  barFontSize: createClampedSchema('barFontSize'),
  fontScale: createClampedSchema('fontScale'),
  lineSpacing: createClampedSchema('lineSpacing'),
});

export type ReaderSettings = z.infer<typeof readerSettingsSchema>;

export const DEFAULT_READER_SETTINGS: ReaderSettings = readerSettingsSchema.parse({});

/** Clamps each number to its range, and replaces a missing or invalid field with its default. */
export function clampReaderSettings(settings: unknown): ReaderSettings {
  return readerSettingsSchema.safeParse(settings).data ?? DEFAULT_READER_SETTINGS;
}

export function parseReaderSettings(json: string | null): ReaderSettings {
  try {
    return clampReaderSettings(JSON.parse(json ?? '{}'));
  } catch {
    return DEFAULT_READER_SETTINGS;
  }
}
