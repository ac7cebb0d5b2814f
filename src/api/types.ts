import type { components } from './schema.generated';

/** Any schema of the server's OpenAPI file, by name. */
export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Family = Schemas['Family'];
export type Member = Schemas['Member'];
export type Book = Schemas['Book'];
export type ReadingState = Schemas['ReadingState'];
export type ReadingStatus = Schemas['ReadingStatus'];
export type BookCompletion = Schemas['BookCompletion'];
export type ReadingLog = Schemas['ReadingLog'];
export type EpubFile = Schemas['EpubFile'];
export type AudioTrack = Schemas['AudioTrack'];
export type Review = Schemas['Review'];
export type Excerpt = Schemas['Excerpt'];
export type VocabWord = Schemas['VocabWord'];
export type WordReview = Schemas['WordReview'];

export type SyncPage = Schemas['SyncPage'];
export type TableName = Schemas['TableName'];
export type Row<Name extends TableName> = Schemas['SyncRows'][Name][number];

export type ErrorCode = Schemas['ErrorCode'];
export type FieldErrorCode = Schemas['FieldErrorCode'];
