import { createHash } from 'node:crypto';
import { Hono, type Context } from 'hono';
import { z } from 'zod';
import {
  canEditFile,
  detectFileFormat,
  FILE_HEADER_BYTES,
  findEpub,
  findFile,
  MAX_FILE_BYTES,
  MAX_FILE_NAME_LENGTH,
  type FileFormat,
  type StoredFile,
} from '../../../src/domain/bookFiles';
import { deleteFile, orderTracks, updateTrack } from '../../../src/domain/fileMutations';
import { isOwnerOrAdder } from '../../../src/domain/members';
import { MAX_TRACK_TITLE_LENGTH, TRACK_KINDS } from '../../../src/domain/tracks';
import { createRequiredTextSchema, createTextSchema } from '../../../src/domain/validation';
import { authorizeAdult, authorizeMember, getCaller } from '../authorization';
import { RequestError } from '../errors';
import { idSchema, readBody, validateInput } from '../input';
import type { Membership, ServerState } from '../serverState';

const maxChunkBytes = 8 * 1024 * 1024;
const signedUrlLifetimeMs = 12 * 60 * 60 * 1000;
/** The fake server parses no audio, so it derives a duration from the size at 128 kbit/s. */
const audioBytesPerSecond = 16_000;

const uploadQuerySchema = z.object({
  upload_id: idSchema,
  member_id: idSchema,
  offset: z.coerce.number().int().min(0),
  size_bytes: z.coerce.number().int().min(0),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  file_name: createRequiredTextSchema(MAX_FILE_NAME_LENGTH),
  kind: z.enum(['epub', ...TRACK_KINDS]),
  title: createTextSchema(MAX_TRACK_TITLE_LENGTH).optional(),
});
const memberQuerySchema = z.object({ member_id: idSchema });
const trackUpdateSchema = memberQuerySchema.extend({
  title: createRequiredTextSchema(MAX_TRACK_TITLE_LENGTH).optional(),
  kind: z.enum(TRACK_KINDS).optional(),
});
const trackOrderSchema = memberQuerySchema.extend({ track_ids: z.array(idSchema) });

type UploadQuery = z.output<typeof uploadQuerySchema>;

export function authorizeBookChange({ store, member }: Membership, bookId: string): void {
  if (!isOwnerOrAdder(member, store.getRow('books', bookId))) {
    throw new RequestError('forbidden', `Member ${member.id} may not change book ${bookId}`);
  }
}

function authorizeFileChange({ store, member }: Membership, file: StoredFile): void {
  if (!canEditFile(member, store.getRow('books', file.book_id), file)) {
    throw new RequestError('forbidden', `Member ${member.id} may not change file ${file.id}`);
  }
}

function getFile({ store }: Membership, fileId: string): StoredFile {
  const file = findFile(store.tables, fileId);
  if (!file) throw new RequestError('not_found', `No file has id ${fileId}`);
  return file;
}

function verifyContent(query: UploadQuery, content: Buffer): FileFormat {
  const format = detectFileFormat(content.toString('hex', 0, FILE_HEADER_BYTES));
  if (!format || (format === 'epub') !== (query.kind === 'epub')) {
    throw new RequestError('unsupported_file_type', 'Only EPUB, MP3, M4A');
  }
  if (createHash('sha256').update(content).digest('hex') !== query.sha256) {
    throw new RequestError('checksum_mismatch', `The content does not have sha256 ${query.sha256}`);
  }
  return format;
}

/** Supports the one range form that the app and a player send: `bytes=first-[last]`. */
function createContentResponse(context: Context, content: Buffer): Response {
  const range = /^bytes=(\d+)-(\d*)$/.exec(context.req.header('Range') ?? '');
  if (!range) return new Response(new Uint8Array(content));
  const first = Number(range[1]);
  const last = Math.min(range[2] ? Number(range[2]) : Infinity, content.length - 1);
  if (first > last) throw new RequestError('range_not_satisfiable', `No byte has offset ${first}`);
  const headers = { 'Content-Range': `bytes ${first}-${last}/${content.length}` };
  return new Response(new Uint8Array(content.subarray(first, last + 1)), { status: 206, headers });
}

export function createFileRoutes(state: ServerState): Hono {
  const routes = new Hono();
  const partialContentsById = new Map<string, Buffer>();
  const contentsById = new Map<string, Buffer>();
  const callersBySignature = new Map<string, Membership>();

  function attachFile(
    { store }: Membership,
    bookId: string,
    query: UploadQuery,
    content: Buffer,
  ): void {
    const format = verifyContent(query, content);
    const { upload_id: id, size_bytes, sha256, file_name, kind } = query;
    const row = {
      id,
      book_id: bookId,
      size_bytes,
      sha256,
      created_at: state.clock.getNow().toISOString(),
    };
    contentsById.set(id, content);
    store.write((draft) => {
      if (format === 'epub' || kind === 'epub') {
        const previous = findEpub(store.tables.epub_files, bookId);
        if (previous) draft.removeRow('epub_files', previous.id);
        draft.putRow('epub_files', row);
        return;
      }
      draft.putRow('audio_tracks', {
        ...row,
        title: query.title || file_name.replace(/\.[^.]+$/, ''),
        file_name,
        kind,
        format,
        duration_seconds: size_bytes / audioBytesPerSecond,
        order: null,
        added_by_id: query.member_id,
      });
    });
  }

  routes.post('/books/:bookId/files', async (context) => {
    const caller = getCaller(state, context);
    const query = validateInput(uploadQuerySchema, context.req.query());
    const chunk = Buffer.from(await context.req.arrayBuffer());
    const { upload_id: id, size_bytes } = query;
    authorizeMember(caller, query.member_id);
    const book = caller.store.getRow('books', context.req.param('bookId'));
    if (query.kind !== 'narration') authorizeBookChange(caller, book.id);
    if (size_bytes > MAX_FILE_BYTES[query.kind === 'epub' ? 'epub' : 'mp3']) {
      throw new RequestError('file_too_large', `size_bytes ${size_bytes} is over the limit`);
    }
    if (chunk.length > maxChunkBytes) {
      throw new RequestError('request_too_large', `The chunk exceeds ${maxChunkBytes} bytes`);
    }
    if (contentsById.has(id))
      return context.json({ received_bytes: size_bytes, is_complete: true });

    const received = partialContentsById.get(id) ?? Buffer.alloc(0);
    const content = query.offset === received.length ? Buffer.concat([received, chunk]) : received;
    const isComplete = content.length >= size_bytes;
    partialContentsById.set(id, content);
    if (isComplete) {
      partialContentsById.delete(id);
      attachFile(caller, book.id, query, content);
    }
    return context.json({ received_bytes: content.length, is_complete: isComplete });
  });

  routes.delete('/uploads/:uploadId', (context) => {
    getCaller(state, context);
    partialContentsById.delete(context.req.param('uploadId'));
    return context.body(null, 204);
  });

  routes.get('/files/:fileId', (context) => {
    const fileId = context.req.param('fileId');
    const signer = callersBySignature.get(`${fileId}/${context.req.query('signature')}`);
    const file = getFile(signer ?? getCaller(state, context), fileId);
    return createContentResponse(context, contentsById.get(file.id) ?? Buffer.alloc(0));
  });

  routes.post('/files/:fileId/url', (context) => {
    const caller = getCaller(state, context);
    const file = getFile(caller, context.req.param('fileId'));
    const signature = crypto.randomUUID();
    const expiresAt = new Date(state.clock.getNow().getTime() + signedUrlLifetimeMs);
    callersBySignature.set(`${file.id}/${signature}`, caller);
    return context.json({
      path: `/files/${file.id}?signature=${signature}`,
      expires_at: expiresAt.toISOString(),
    });
  });

  routes.delete('/files/:fileId', (context) => {
    const caller = getCaller(state, context);
    authorizeAdult(caller);
    authorizeMember(caller, validateInput(memberQuerySchema, context.req.query()).member_id);
    const file = getFile(caller, context.req.param('fileId'));
    authorizeFileChange(caller, file);
    caller.store.write((draft) => deleteFile(draft, file.id));
    return context.body(null, 204);
  });

  routes.patch('/tracks/:trackId', async (context) => {
    const caller = getCaller(state, context);
    const body = await readBody(context, trackUpdateSchema);
    authorizeMember(caller, body.member_id);
    const track = caller.store.getRow('audio_tracks', context.req.param('trackId'));
    authorizeFileChange(caller, track);
    if (body.kind === 'audio') authorizeBookChange(caller, track.book_id);
    caller.store.write((draft) => updateTrack(draft, track.id, body));
    return context.body(null, 204);
  });

  routes.put('/books/:bookId/track-order', async (context) => {
    const caller = getCaller(state, context);
    const body = await readBody(context, trackOrderSchema);
    const bookId = context.req.param('bookId');
    authorizeMember(caller, body.member_id);
    authorizeBookChange(caller, bookId);
    caller.store.write((draft) => orderTracks(draft, bookId, body.track_ids));
    return context.body(null, 204);
  });

  return routes;
}
