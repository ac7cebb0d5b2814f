import { z } from 'zod';
import { formatVariantName, type DeviceOptions } from './TestDevice';

const localesByLanguage = { en: 'en-US', zh: 'zh-CN' };

export interface ScreenshotVariant extends DeviceOptions {
  /** For a test's title: `dark-en-390`. */
  name: string;
  language: keyof typeof localesByLanguage;
}

function readList<Item>(variableName: string, defaultList: string, item: z.ZodType<Item>): Item[] {
  const list = process.env[variableName] || defaultList;
  const result = z.array(item).safeParse(list.split(','));
  if (!result.success) {
    throw new Error(`${variableName}=${list} is invalid: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}

const colorSchemes = readList('SCREENSHOT_SCHEMES', 'light,dark', z.enum(['light', 'dark']));
const languages = readList('SCREENSHOT_LANGUAGES', 'en', z.enum(['en', 'zh']));
const widths = readList('SCREENSHOT_WIDTHS', '390', z.coerce.number().int().positive());
const textScales = readList('SCREENSHOT_TEXT_SCALES', '1', z.coerce.number().min(1));

/** Every combination of the chosen values. Pass one to `openDevice`. */
export const screenshotVariants: ScreenshotVariant[] = colorSchemes.flatMap((colorScheme) =>
  languages.flatMap((language) =>
    widths.flatMap((width) =>
      textScales.map((textScale) => {
        const options = { colorScheme, locale: localesByLanguage[language], width, textScale };
        return { ...options, language, name: formatVariantName(options) };
      }),
    ),
  ),
);
