import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildEpub } from '../../dev/epub/buildEpub';
import { generateChapters, generatePng } from '../../dev/epub/generateContent';
import { expectError, expectNoContent } from './support/assertions';
import { createBook, createFamily, createOwner, fetchMember, fetchRows } from './support/factories';
import { anonymous, server } from './support/http';

const track = readFileSync(path.join(__dirname, '../fixtures/tone-5s.mp3'));
const epub = buildEpub({ chapters: generateChapters(1, 2) });
const image = generatePng(20, 30);

let owner;
let member;
let book;

beforeAll(async () => {
  ({ owner, member } = await createFamily());
});

beforeEach(async () => {
  book = await createBook(owner);
});

async function sendBinary(caller, method, route, { body, headers } = {}) {
  const session = await anonymous.post('/auth/refresh', { refresh_token: caller.refreshToken });
  const Authorization = `Bearer ${session.body.access_token}`;
  const allHeaders = { Authorization, 'Content-Type': 'application/octet-stream', ...headers };
  const response = await server.fetch(
    new Request(`${server.url}${route}`, { method, body, headers: allHeaders }),
  );
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return {
    status: response.status,
    bytes,
    body: isJson ? JSON.parse(bytes.toString()) : undefined,
  };
}

function createUpload(caller, content, overrides = {}) {
  const query = {
    upload_id: randomUUID(),
    member_id: caller.memberId,
    size_bytes: content.length,
    sha256: createHash('sha256').update(content).digest('hex'),
    file_name: 'Chapter 1.mp3',
    kind: 'audio',
    ...overrides,
  };
  function sendChunk(offset = 0, endOffset = content.length) {
    const route = `/books/${book.id}/files?${new URLSearchParams({ ...query, offset })}`;
    return sendBinary(caller, 'POST', route, { body: content.subarray(offset, endOffset) });
  }
  return { id: query.upload_id, sendChunk };
}

async function uploadFile(caller, content, overrides?) {
  const upload = createUpload(caller, content, overrides);
  expect((await upload.sendChunk()).body.is_complete).toBe(true);
  return upload.id;
}

async function fetchBookRows(table) {
  return (await fetchRows(owner))[table].filter(({ book_id }) => book_id === book.id);
}

test('the last chunk attaches the track', async () => {
  const upload = createUpload(owner, track, { title: 'One' });
  expect((await upload.sendChunk(0, 2000)).body).toEqual({
    received_bytes: 2000,
    is_complete: false,
  });
  await upload.sendChunk(2000);
  expect(await fetchBookRows('audio_tracks')).toMatchObject([
    { id: upload.id, title: 'One', format: 'mp3', order: null, size_bytes: track.length },
  ]);
});

test('a chunk at another offset stores nothing', async () => {
  const upload = createUpload(owner, track);
  await upload.sendChunk(0, 2000);
  expect((await upload.sendChunk(3000)).body).toEqual({ received_bytes: 2000, is_complete: false });
});

test('repeating the last byte of a completed upload reports completion', async () => {
  const upload = createUpload(owner, track);
  await upload.sendChunk();
  expect((await upload.sendChunk(track.length - 1)).body.is_complete).toBe(true);
});

test('a cancelled upload starts again at offset 0', async () => {
  const upload = createUpload(owner, track);
  await upload.sendChunk(0, 2000);
  expectNoContent(await owner.delete(`/uploads/${upload.id}`));
  expect((await upload.sendChunk(2000)).body.received_bytes).toBe(0);
});

test.each([
  [415, 'unsupported_file_type', { kind: 'epub' }],
  [422, 'checksum_mismatch', { sha256: '0'.repeat(64) }],
  [413, 'file_too_large', { size_bytes: 501 * 1024 * 1024 }],
])('an upload is refused with %i %s', async (status, code, overrides) => {
  expectError(await createUpload(owner, track, overrides).sendChunk(), status, code);
});

test('a new EPUB replaces the previous one', async () => {
  await uploadFile(owner, epub, { kind: 'epub' });
  const id = await uploadFile(owner, epub, { kind: 'epub' });
  expect(await fetchBookRows('epub_files')).toMatchObject([{ id }]);
});

test("a member adds only a narration to another member's book", async () => {
  await uploadFile(member, track, { kind: 'narration' });
  expectError(await createUpload(member, track).sendChunk(), 403, 'forbidden');
});

test('a range of a file is served', async () => {
  const headers = { Range: 'bytes=100-199' };
  const reply = await sendBinary(member, 'GET', `/files/${await uploadFile(owner, track)}`, {
    headers,
  });
  expect(reply).toMatchObject({ status: 206, bytes: track.subarray(100, 200) });
});

test("another family's file is not found", async () => {
  const route = `/files/${await uploadFile(owner, track)}`;
  expectError(await sendBinary(await createOwner(), 'GET', route), 404, 'not_found');
});

test('a signed URL serves the file without a token', async () => {
  const { body } = await member.post(`/files/${await uploadFile(owner, track)}/url`);
  const response = await server.fetch(new Request(`${server.url}${body.path}`));
  expect(Buffer.from(await response.arrayBuffer())).toEqual(track);
});

test('a track can be renamed, marked and ordered', async () => {
  const id = await uploadFile(owner, track);
  const changes = { title: 'Prologue', kind: 'narration' };
  await owner.patch(`/tracks/${id}`, { member_id: owner.memberId, ...changes });
  await owner.put(`/books/${book.id}/track-order`, { member_id: owner.memberId, track_ids: [id] });
  expect(await fetchBookRows('audio_tracks')).toMatchObject([{ ...changes, order: 0 }]);
});

test("a member removes their own narration, but not another member's track", async () => {
  const trackId = await uploadFile(owner, track);
  const narrationId = await uploadFile(member, track, { kind: 'narration' });
  expectNoContent(await member.delete(`/files/${narrationId}?member_id=${member.memberId}`));
  expectError(
    await member.delete(`/files/${trackId}?member_id=${member.memberId}`),
    403,
    'forbidden',
  );
});

test('a cover can be sent twice, and is served to the family', async () => {
  const imageId = randomUUID();
  const route = `/books/${book.id}/cover?image_id=${imageId}`;
  await sendBinary(owner, 'PUT', route, { body: image });
  expectNoContent(await sendBinary(owner, 'PUT', route, { body: image }));
  expect((await sendBinary(member, 'GET', `/images/${imageId}?size=thumbnail`)).status).toBe(200);
});

test('an avatar is set and cleared', async () => {
  const imageId = randomUUID();
  const route = `/members/${member.memberId}/avatar`;
  await sendBinary(member, 'PUT', `${route}?image_id=${imageId}`, { body: image });
  expect((await fetchMember(owner, member.memberId)).avatar_id).toBe(imageId);
  await member.delete(route);
  expect((await fetchMember(owner, member.memberId)).avatar_id).toBeNull();
});
