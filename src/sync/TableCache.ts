import type { Row, TableName } from '../api/types';
import type { KeyValueStorage } from '../device/types';
import { TABLE_NAMES, type Tables } from '../domain/tables';
import type { TablesDraft } from '../domain/TablesDraft';

const MANIFEST_KEY = 'manifest';

/** In UTF-16 code units, so at most 600 kB of UTF-8. It also bounds each blocking parse. */
const MAX_SEGMENT_LENGTH = 200_000;

/** A table is rewritten after this many appends, which drops its superseded entries. */
const MAX_APPEND_COUNT = 50;

/** A row, or the id of a removed row. */
type Entry = Row<TableName> | string;

interface TableManifest {
  segmentKeys: string[];
  appendCount: number;
}

interface Manifest {
  cursor: string | null;
  nextSegmentIndex: number;
  tables: Partial<Record<TableName, TableManifest>>;
}

const EMPTY_MANIFEST: Manifest = { cursor: null, nextSegmentIndex: 0, tables: {} };

function* serializeSegments(entries: Iterable<Entry>): Generator<string> {
  let texts: string[] = [];
  let length = 0;
  for (const entry of entries) {
    const text = JSON.stringify(entry);
    if (length > 0 && length + text.length > MAX_SEGMENT_LENGTH) {
      yield `[${texts.join(',')}]`;
      texts = [];
      length = 0;
    }
    texts.push(text);
    length += text.length + 1;
  }
  if (length > 0) yield `[${texts.join(',')}]`;
}

/**
 * Persists the confirmed rows. Each table is a list of segments that replay in order, so a sync
 * writes only its changes. The manifest is written last: a kill before that leaves the old cache.
 */
export class TableCache {
  private readonly storage: KeyValueStorage;
  private manifest = EMPTY_MANIFEST;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Returns false when nothing is cached. */
  async loadManifest(): Promise<boolean> {
    const text = await this.storage.getItem(MANIFEST_KEY);
    if (text !== null) this.manifest = JSON.parse(text) as Manifest;
    return text !== null;
  }

  /** Null asks for a full sync, as when the cache was written before a table existed. */
  getCursor(): string | null {
    return TABLE_NAMES.every((name) => this.manifest.tables[name]) ? this.manifest.cursor : null;
  }

  /** Throws if a segment is missing or corrupt. */
  async loadTables(names: readonly TableName[]): Promise<Partial<Tables>> {
    const tables: Partial<Record<TableName, unknown>> = {};
    for (const name of names) tables[name] = await this.loadTable(name);
    return tables as Partial<Tables>;
  }

  /** Stores `tables`, which is `draft` applied to the cached rows or, if `isReset`, to none. */
  async savePull(pull: {
    tables: Tables;
    draft: TablesDraft;
    cursor: string;
    isReset: boolean;
  }): Promise<void> {
    if (!pull.isReset && pull.cursor === this.manifest.cursor) return;
    const manifest = { ...this.manifest, cursor: pull.cursor, tables: { ...this.manifest.tables } };
    let hasRewrite = false;

    for (const name of TABLE_NAMES) {
      const stored = pull.isReset ? undefined : manifest.tables[name];
      const changes = pull.draft.getChanges(name);
      if (stored && changes.size === 0) continue;

      if (stored && stored.appendCount < MAX_APPEND_COUNT) {
        const entries = Array.from(changes, ([id, row]) => row ?? id);
        manifest.tables[name] = {
          segmentKeys: [...stored.segmentKeys, ...(await this.writeSegments(manifest, entries))],
          appendCount: stored.appendCount + 1,
        };
      } else {
        const segmentKeys = await this.writeSegments(manifest, pull.tables[name].values());
        manifest.tables[name] = { segmentKeys, appendCount: 0 };
        hasRewrite = true;
      }
    }

    await this.storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
    this.manifest = manifest;
    if (hasRewrite) await this.removeUnusedSegments();
  }

  async clearCache(): Promise<void> {
    this.manifest = EMPTY_MANIFEST;
    await this.storage.removeItems([MANIFEST_KEY]);
    await this.removeUnusedSegments();
  }

  private async loadTable(name: TableName): Promise<Map<string, Row<TableName>>> {
    const table = new Map<string, Row<TableName>>();
    for (const key of this.manifest.tables[name]?.segmentKeys ?? []) {
      const text = await this.storage.getItem(key);
      if (text === null) throw new Error(`cache segment ${key} of table ${name} is missing`);
      for (const entry of JSON.parse(text) as Entry[]) {
        if (typeof entry === 'string') table.delete(entry);
        else table.set(entry.id, entry);
      }
    }
    return table;
  }

  /** Returns the new keys, and advances `manifest.nextSegmentIndex` past them. */
  private async writeSegments(manifest: Manifest, entries: Iterable<Entry>): Promise<string[]> {
    const keys: string[] = [];
    for (const text of serializeSegments(entries)) {
      const key = `segment-${manifest.nextSegmentIndex++}`;
      await this.storage.setItem(key, text);
      keys.push(key);
    }
    return keys;
  }

  private async removeUnusedSegments(): Promise<void> {
    const usedKeys = new Set(
      Object.values(this.manifest.tables).flatMap((table) => table.segmentKeys),
    );
    const keys = await this.storage.getAllKeys();
    await this.storage.removeItems(
      keys.filter((key) => key !== MANIFEST_KEY && !usedKeys.has(key)),
    );
  }
}
