import { z } from 'zod';
import type { Book } from '../api/types';
import {
  authorsSchema,
  descriptionSchema,
  isbnSchema,
  pageCountSchema,
  parseIntegerText,
  titleSchema,
} from './validation';

const LIST_SEPARATOR_PATTERN = /[;；、\n]/;
/** A comma, unless a suffix such as "Jr." follows it and ends the name. */
const COMMA_SEPARATOR_PATTERN = /[,，](?!\s*(?:Jr|Sr|II|III|IV|Ph\.?D|M\.?D)\.?\s*(?:[,，]|$))/i;
const SEMICOLON_PATTERN = /[;；]/;

/** Text with a semicolon keeps its commas, so that "Dahl, Roald;" is one name. */
export function splitAuthors(text: string): string[] {
  const parts = text.split(LIST_SEPARATOR_PATTERN);
  const names = SEMICOLON_PATTERN.test(text)
    ? parts
    : parts.flatMap((part) => part.split(COMMA_SEPARATOR_PATTERN));
  return names.map((name) => name.trim()).filter(Boolean);
}

/** Returns text that `splitAuthors` reads as `authors`. */
export function joinAuthors(authors: readonly string[]): string {
  const text = authors.join(', ');
  if (splitAuthors(text).length === authors.length) return text;
  return authors.length === 1 ? `${text};` : authors.join('; ');
}

/** Reports a fault in one name on the field itself, since the names share one input. */
const authorsTextSchema = z
  .string()
  .transform(splitAuthors)
  .superRefine((authors, context) => {
    const [issue] = authorsSchema.safeParse(authors).error?.issues ?? [];
    if (issue) context.addIssue(issue.message);
  });

export const bookFormSchema = z.object({
  title: titleSchema,
  authors: authorsTextSchema,
  isbn: isbnSchema,
  page_count: z.string().transform(parseIntegerText).pipe(pageCountSchema.nullable()),
  description: descriptionSchema,
  has_paper_copy: z.boolean(),
});

export type BookFormInput = z.input<typeof bookFormSchema>;
export type BookFormOutput = z.output<typeof bookFormSchema>;

/** Returns the form's text for what is known of `book`. */
export function createBookFormInput(book?: Partial<Book>): BookFormInput {
  return {
    title: book?.title ?? '',
    authors: joinAuthors(book?.authors ?? []),
    isbn: book?.isbn ?? '',
    page_count: String(book?.page_count ?? ''),
    description: book?.description ?? '',
    has_paper_copy: book?.has_paper_copy ?? true,
  };
}
