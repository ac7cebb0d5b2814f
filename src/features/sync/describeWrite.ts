import type { TFunction } from 'i18next';

import type { Book, Member, ReadingLog, ReadingState } from '../../api/types';
import type { Tables } from '../../domain/tables';
import { sync } from '../../i18n/en/sync';
import { getApiErrorText } from '../../i18n/errorText';
import { getFieldErrorText } from '../../i18n/fieldErrors';
import type { Formatters } from '../../i18n/useFormatters';
import type { WriteFailure } from '../../sync/queuedWrite';
import type { Write } from '../../sync/writes/registry';

type FieldName = keyof typeof sync.fields;
type DescribedFields = Partial<
  Pick<Book & Member & ReadingLog & Pick<ReadingState, 'status'>, FieldName>
>;

export interface WriteDetail {
  label: string;
  value: string;
}

function isFieldName(name: string): name is FieldName {
  return name in sync.fields;
}

/** Returns the title of the book, or the name of the member, that `write` changes. */
export function getWriteSubject(t: TFunction, tables: Tables, write: Write): string {
  if (write.type === 'update_member') {
    return tables.members.get(write.memberId)?.display_name ?? t('common.you');
  }
  if (write.type === 'create_book') {
    return write.body.title;
  }
  const bookId = write.type === 'create_log' ? write.body.book_id : write.bookId;
  return tables.books.get(bookId)?.title ?? t('sync.writes.removedBook');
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
  };
}

/** Lists what the member entered. An edit also lists the fields that it clears. */
export function getWriteDetails(t: TFunction, formatters: Formatters, write: Write): WriteDetail[] {
  if (write.type === 'delete_log') {
    return [];
  }
  const isCreate = write.type === 'create_book' || write.type === 'create_log';
  const details: WriteDetail[] = [];
  for (const [name, text] of Object.entries(formatFields(t, formatters, write.body))) {
    // A new book's title is already the subject.
    const isOmitted = text === undefined || (isCreate && (text === '' || name === 'title'));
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
