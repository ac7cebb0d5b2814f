import type { TFunction } from 'i18next';

import type {
  Book,
  Excerpt,
  Member,
  ReadingLog,
  ReadingState,
  Review,
  VocabWord,
} from '../../api/types';
import type { Tables } from '../../domain/tables';
import { sync } from '../../i18n/en/sync';
import { getApiErrorText } from '../../i18n/errorText';
import { getFieldErrorText } from '../../i18n/fieldErrors';
import type { Formatters } from '../../i18n/useFormatters';
import type { WriteFailure } from '../../sync/queuedWrite';
import type { Write } from '../../sync/writes/registry';

type FieldName = keyof typeof sync.fields;
type DescribedFields = Partial<
  Pick<
    Book & Member & ReadingLog & Review & Excerpt & VocabWord & Pick<ReadingState, 'status'>,
    FieldName
  >
>;

export interface WriteDetail {
  label: string;
  value: string;
}

function isFieldName(name: string): name is FieldName {
  return name in sync.fields;
}

/** Returns the book's title, the member's name or the word that `write` changes. */
export function getWriteSubject(t: TFunction, tables: Tables, write: Write): string {
  const getBookTitle = (id: string): string =>
    tables.books.get(id)?.title ?? t('sync.writes.removedBook');

  switch (write.type) {
    case 'update_member':
    case 'delete_avatar':
      return tables.members.get(write.memberId)?.display_name ?? t('common.you');
    case 'create_book':
      return write.body.title;
    case 'create_log':
    case 'create_excerpt':
      return getBookTitle(write.body.book_id);
    case 'save_word':
    case 'update_word':
      return write.body.headword;
    case 'delete_word':
      return write.key.headword;
    case 'review_word':
      return tables.vocab_words.get(write.body.word_id)?.headword ?? t('sync.writes.removedWord');
    default:
      return getBookTitle(write.bookId);
  }
}

/** Returns the text of each field of `fields`: undefined when absent, empty when cleared. */
function formatFields(
  t: TFunction,
  formatters: Formatters,
  fields: DescribedFields,
): Record<FieldName, string | undefined> {
  function formatField<Value>(
    value: Value | null | undefined,
    format: (value: Value) => string = String,
  ): string | undefined {
    if (value === undefined) {
      return undefined;
    }
    return value === null ? '' : format(value);
  }

  function formatBoolean(value: boolean): string {
    return value ? t('sync.values.yes') : t('sync.values.no');
  }

  return {
    display_name: fields.display_name,
    interests: formatField(fields.interests, formatters.formatList),
    weekly_goal_minutes: formatField(fields.weekly_goal_minutes, formatters.formatMinutes),
    title: fields.title,
    authors: formatField(fields.authors, formatters.formatList),
    isbn: formatField(fields.isbn),
    page_count: formatField(fields.page_count),
    has_paper_copy: formatField(fields.has_paper_copy, formatBoolean),
    is_archived: formatField(fields.is_archived, formatBoolean),
    description: fields.description,
    status: formatField(fields.status, (status) => t(`reading.statuses.${status}`)),
    date: formatField(fields.date, formatters.formatDate),
    seconds: formatField(fields.seconds, (seconds) =>
      formatters.formatMinutes(Math.round(seconds / 60)),
    ),
    pages_to: formatField(fields.pages_to),
    progress_pct: formatField(fields.progress_pct, (percent) => `${percent}%`),
    rating: formatField(fields.rating, (rating) => `${rating}/5`),
    text: fields.text,
    location: fields.location,
    context: fields.context,
  };
}

/** Lists what the member entered. An edit also lists the fields that it clears. */
export function getWriteDetails(t: TFunction, formatters: Formatters, write: Write): WriteDetail[] {
  if (!('body' in write)) {
    return [];
  }
  const isEdit = write.type.startsWith('update_');
  const fields = write.body as DescribedFields;
  const details: WriteDetail[] = [];
  for (const [name, text] of Object.entries(formatFields(t, formatters, fields))) {
    // A new book's title is already the subject.
    const isOmitted = text === undefined || (!isEdit && (text === '' || name === 'title'));
    if (isFieldName(name) && !isOmitted) {
      details.push({ label: t(`sync.fields.${name}`), value: text || t('sync.values.empty') });
    }
  }
  return details;
}

/** Returns one line per refused field, or else the text of the error code. */
export function describeFailure(t: TFunction, { code, fields }: WriteFailure): string {
  const lines = Object.keys(fields)
    .filter(isFieldName)
    .map((name) =>
      t('sync.fieldError', {
        field: t(`sync.fields.${name}`),
        error: getFieldErrorText(t, fields[name]) ?? '',
      }),
    );
  return lines.length > 0 ? lines.join('\n') : getApiErrorText(t, code);
}
