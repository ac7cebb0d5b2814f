import { formatBytes } from '../../../src/domain/bookFiles';
import { getBookFormats } from '../../../src/domain/bookFormat';
import {
  calculateMovedOrder,
  compareFileNames,
  formatDuration,
  sortTracks,
} from '../../../src/domain/tracks';
import { buildBook, buildTable } from '../../support/rowBuilders';

function buildTrack(id, fields = {}) {
  return { id, file_name: `${id}.mp3`, kind: 'audio', order: null, ...fields };
}

test.each([
  ['2.mp3', '10.mp3'],
  ['第2章.mp3', '第10章.mp3'],
  ['第九章.mp3', '第十章.mp3'],
  ['第二十一回.mp3', '第一百零二回.mp3'],
  ['２.mp3', '10.mp3'],
  ['disc 1 track 10.mp3', 'Disc 2 Track 01.mp3'],
  ['Intro.mp3', 'Intro 2.mp3'],
])('%s sorts before %s', (earlier, later) => {
  expect([later, earlier].sort(compareFileNames)).toEqual([earlier, later]);
});

test('tracks with an order precede the naturally sorted others', () => {
  const tracks = [
    buildTrack('10'),
    buildTrack('2'),
    buildTrack('8', { order: 1 }),
    buildTrack('9', { order: 0 }),
  ];
  expect(sortTracks(tracks).map(({ id }) => id)).toEqual(['9', '8', '2', '10']);
});

test('moving a track skips the tracks of the other kind', () => {
  const tracks = [buildTrack('a'), buildTrack('b', { kind: 'narration' }), buildTrack('c')];
  expect(calculateMovedOrder(tracks, tracks[2], -1)).toEqual(['c', 'b', 'a']);
});

test("a book's formats come from its own files", () => {
  const book = buildBook('Heidi');
  const files = {
    epub_files: buildTable([{ id: 'epub', book_id: 'another book' }]),
    audio_tracks: buildTable([buildTrack('a', { book_id: book.id, kind: 'narration' })]),
  };
  expect(getBookFormats(book, files)).toEqual(['paper', 'audio']);
});

test.each([
  [59.6, '1:00'],
  [3723, '1:02:03'],
])('%d seconds are shown as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [1, '1 KB'],
  [4.24 * 2 ** 20, '4.2 MB'],
  [500 * 2 ** 20, '500 MB'],
  [2 ** 30, '1 GB'],
])('%d bytes are shown as %s', (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toBe(expected);
});
