import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { ApiClient } from '../api/ApiClient';
import type { SyncPage, TableName } from '../api/types';
import type { KeyValueStorage } from '../device/types';
import { EMPTY_TABLES, TABLE_NAMES, type Tables } from '../domain/tables';
import { TablesDraft } from '../domain/TablesDraft';
import { TableCache } from './TableCache';

/** What the Bookshelf needs. These tables load and show before the others. */
const SHELF_TABLE_NAMES: TableName[] = [
  'families',
  'members',
  'books',
  'epub_files',
  'audio_tracks',
  'reading_states',
];
const HISTORY_TABLE_NAMES = TABLE_NAMES.filter((name) => !SHELF_TABLE_NAMES.includes(name));

export interface Snapshot {
  tables: Tables;
  isShelfLoaded: boolean;
  isHistoryLoaded: boolean;
}

const EMPTY_SNAPSHOT: Snapshot = {
  tables: EMPTY_TABLES,
  isShelfLoaded: false,
  isHistoryLoaded: false,
};

/** The account now belongs to another family than the one that this data is for. */
export class MemberMismatchError extends Error {}

export interface ConfirmedDataOptions {
  api: ApiClient;
  memberId: string;
  queryClient: QueryClient;
  storage: KeyValueStorage;
  signal: AbortSignal;
}

function applyPage(draft: TablesDraft, page: SyncPage): void {
  for (const name of TABLE_NAMES) {
    for (const row of page.rows[name]) draft.putRow(name, row);
  }
  for (const { table, id } of page.tombstones) draft.removeRow(table, id);
}

/** The rows that the server has confirmed: held in the query cache, persisted on the device. */
export class ConfirmedData {
  readonly queryKey: QueryKey;
  private readonly options: ConfirmedDataOptions;
  private readonly cache: TableCache;

  constructor(options: ConfirmedDataOptions) {
    this.options = options;
    this.cache = new TableCache(options.storage);
    this.queryKey = ['confirmedData', options.memberId];
    // Sync owns this query's content, and `TablesDraft` already shares unchanged tables.
    options.queryClient.setQueryDefaults(this.queryKey, {
      gcTime: Infinity,
      structuralSharing: false,
    });
  }

  getSnapshot(): Snapshot {
    return this.options.queryClient.getQueryData<Snapshot>(this.queryKey) ?? EMPTY_SNAPSHOT;
  }

  /** A damaged cache is dropped, and the next pull replaces it. */
  async loadCache(): Promise<void> {
    try {
      if (!(await this.cache.loadManifest())) return;
      const shelf = { ...EMPTY_TABLES, ...(await this.cache.loadTables(SHELF_TABLE_NAMES)) };
      this.publishTables(shelf, false);
      this.publishTables({ ...shelf, ...(await this.cache.loadTables(HISTORY_TABLE_NAMES)) }, true);
    } catch (error) {
      console.warn('table cache is unreadable', error);
      await this.cache.clearCache();
    }
  }

  /** Fetches every change since the stored cursor, shows it, then persists it. */
  async pullChanges(): Promise<void> {
    const { api, memberId, signal } = this.options;
    const previous = this.getSnapshot();
    let draft = new TablesDraft(previous.tables);
    let cursor = this.cache.getCursor() ?? undefined;
    let isReset = false;
    let page: SyncPage;

    do {
      page = await api.fetchData((client) =>
        client.GET('/sync', { params: { query: { cursor } } }),
      );
      if (signal.aborted) return;
      if (page.member_id !== memberId) {
        throw new MemberMismatchError(`sync is for member ${page.member_id}, expected ${memberId}`);
      }
      if (page.is_reset) {
        draft = new TablesDraft(EMPTY_TABLES);
        isReset = true;
      }
      applyPage(draft, page);
      cursor = page.cursor;

      const hasShelfRows = SHELF_TABLE_NAMES.some((name) => page.rows[name].length > 0);
      if (!previous.isShelfLoaded && page.has_more && hasShelfRows) {
        this.publishTables(draft.buildTables(), false);
      }
    } while (page.has_more);

    const tables = draft.buildTables();
    if (tables !== previous.tables) this.publishTables(tables, true);
    await this.cache.savePull({ tables, draft, cursor, isReset });
  }

  releaseMemory(): void {
    this.options.queryClient.removeQueries({ queryKey: this.queryKey });
  }

  clearCache(): Promise<void> {
    return this.cache.clearCache();
  }

  private publishTables(tables: Tables, isHistoryLoaded: boolean): void {
    if (this.options.signal.aborted) return;
    const snapshot: Snapshot = { tables, isShelfLoaded: true, isHistoryLoaded };
    this.options.queryClient.setQueryData(this.queryKey, snapshot);
  }
}
