import { strToU8, zipSync } from 'fflate';
import { Hono } from 'hono';
import { z } from 'zod';
import type { VocabWord } from '../../../src/api/types';
import { getChosenReading } from '../../../src/domain/wordDefinition';
import { entryTableNames, listEntries, listMemberships } from '../accountData';
import { authorizeMember, getAdultAccount, getCaller } from '../authorization';
import { idSchema, validateInput } from '../input';
import {
  findMembership,
  type Membership,
  type ServerState,
  type StoredAccount,
} from '../serverState';

const byteOrderMark = '\uFEFF';
const ankiHeader = '#separator:Tab\n#html:true\n#tags:hearthleaf\n#columns:Front\tBack\n';
const privateTableNames = ['vocab_words', 'word_reviews'];

const wordsQuerySchema = z.object({ member_id: idSchema });

function formatCell(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value ?? undefined);
  return `"${(text ?? '').replace(/^[=+\-@]/, "'$&").replaceAll('"', '""')}"`;
}

function formatCsv(rows: object[]): string {
  const lines = [Object.keys(rows[0] ?? {}), ...rows.map((row): unknown[] => Object.values(row))];
  return byteOrderMark + lines.map((cells) => `${cells.map(formatCell).join(',')}\r\n`).join('');
}

function listFamilyTables(caller: Membership): [string, object[]][] {
  const { store } = caller;
  const activeMemberships = [...store.tables.members.values()]
    .filter((member) => member.is_active)
    .map((member) => ({ store, member }));
  return [
    ['family/members', activeMemberships.map(({ member }) => member)],
    ['family/books', [...store.tables.books.values()]],
    ...entryTableNames.map((name): [string, object[]] => [
      `family/${name}`,
      listEntries(privateTableNames.includes(name) ? [caller] : activeMemberships, name).map(
        (row) => ('share_id' in row ? { ...row, share_id: undefined } : row),
      ),
    ]),
  ];
}

/** Has the real archive's layout, but holds the rows of `GET /sync` without merged logs or names. */
function buildArchive(state: ServerState, account: StoredAccount): Uint8Array {
  const current = findMembership(state, account);
  const former = listMemberships(state, account).filter(({ member }) => !member.is_active);
  const tables: [string, object[]][] = [
    ['account', [{ email: account.email, display_name: account.displayName }]],
    ...(current ? listFamilyTables(current) : []),
  ];
  if (former.length > 0) {
    for (const name of entryTableNames) {
      tables.push([`former_families/${name}`, listEntries(former, name)]);
    }
  }
  const files = tables.flatMap(([path, rows]): [string, Uint8Array][] => [
    [`${path}.json`, strToU8(JSON.stringify(rows))],
    [`${path}.csv`, strToU8(formatCsv(rows))],
  ]);
  return zipSync(Object.fromEntries(files));
}

function escapeHtml(text: string): string {
  return text.replace(/^[=+\-@]|[&<>"[\t\n]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatAnkiFile(words: VocabWord[]): string {
  const backsByHeadword = new Map<string, string[]>();
  for (const word of words) {
    const lines = [getChosenReading(word)?.pinyin, word.definition, word.context, word.book_title];
    const back = lines.flatMap((line) => (line ? [escapeHtml(line)] : [])).join('<br>');
    backsByHeadword.set(word.headword, [...(backsByHeadword.get(word.headword) ?? []), back]);
  }
  const notes = [...backsByHeadword].map(
    ([headword, backs]) => `"${escapeHtml(headword)}"\t"${backs.join('<hr>')}"\n`,
  );
  return ankiHeader + notes.join('');
}

export function createExportRoutes(state: ServerState): Hono {
  const routes = new Hono();

  routes.get('/export', (context) => {
    const archive = buildArchive(state, getAdultAccount(state, context));
    return context.body(new Uint8Array(archive), 200, { 'Content-Type': 'application/zip' });
  });

  routes.get('/export/words', (context) => {
    const caller = getCaller(state, context);
    const { member_id } = validateInput(wordsQuerySchema, context.req.query());
    authorizeMember(caller, member_id);
    const member = caller.store.getRow('members', member_id);
    return context.text(formatAnkiFile(listEntries([{ ...caller, member }], 'vocab_words')));
  });

  return routes;
}
