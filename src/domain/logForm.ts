import { z } from 'zod';
import type { Book, ReadingLog } from '../api/types';
import {
  createPageSchema,
  createPastDateSchema,
  minutesSchema,
  parseIntegerText,
  percentageSchema,
} from './validation';

export type PositionUnit = 'page' | 'percent';

export interface LogFormInput {
  date: string;
  minutes: string;
  unit: PositionUnit;
  /** A page or a percentage, as `unit` says. May be empty. */
  position: string;
}

export type LogFormOutput = Pick<ReadingLog, 'date' | 'seconds' | 'pages_to' | 'progress_pct'>;

export function createLogFormSchema(
  pageCount: number | null,
  today: string,
): z.ZodType<LogFormOutput, LogFormInput> {
  const integerText = z.string().transform(parseIntegerText);
  const sharedFields = {
    date: createPastDateSchema(today),
    minutes: integerText.pipe(minutesSchema),
  };
  return z
    .discriminatedUnion('unit', [
      z.object({
        ...sharedFields,
        unit: z.literal('page'),
        position: integerText.pipe(createPageSchema(pageCount).nullable()),
      }),
      z.object({
        ...sharedFields,
        unit: z.literal('percent'),
        position: integerText.pipe(percentageSchema.nullable()),
      }),
    ])
    .transform(({ date, minutes, unit, position }) => ({
      date,
      seconds: minutes * 60,
      pages_to: unit === 'page' ? position : null,
      progress_pct: unit === 'percent' ? position : null,
    }));
}

function getPositionUnit(book: Book, log?: ReadingLog): PositionUnit {
  if (typeof log?.progress_pct === 'number') return 'percent';
  return typeof log?.pages_to === 'number' || book.page_count !== null ? 'page' : 'percent';
}

/** Returns the form's text for `log`, or for a new log. */
export function createLogFormInput(book: Book, today: string, log?: ReadingLog): LogFormInput {
  return {
    date: log?.date ?? today,
    minutes: log ? String(Math.round(log.seconds / 60)) : '',
    unit: getPositionUnit(book, log),
    position: String(log?.progress_pct ?? log?.pages_to ?? ''),
  };
}
