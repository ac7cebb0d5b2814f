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

const AUTHOR_SEPARATOR_PATTERN = /[,;，；、\n]/;

function splitAuthors(text: string): string[] {
  return text
    .split(AUTHOR_SEPARATOR_PATTERN)
    .map((name) => name.trim())
    .filter(Boolean);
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

/** Returns the form's text for `book`, or for a new book. */
export function createBookFormInput(book?: Book): BookFormInput {
  return {
    title: book?.title ?? '',
    authors: book?.authors.join(', ') ?? '',
    isbn: book?.isbn ?? '',
    page_count: String(book?.page_count ?? ''),
    description: book?.description ?? '',
    has_paper_copy: book?.has_paper_copy ?? true,
  };
}
