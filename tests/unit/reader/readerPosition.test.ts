import { getSavedPosition } from '../../../src/domain/readerPosition';

const state = { epub_file_id: 'first', epub_cfi: 'epubcfi(/6/4)', epub_pct: 42.5 };

test('a position in the same file keeps its CFI', () => {
  expect(getSavedPosition(state, 'first')).toEqual({ cfi: 'epubcfi(/6/4)', percentage: 42.5 });
});

test('a position in a replaced file keeps only its percentage', () => {
  expect(getSavedPosition(state, 'second')).toEqual({ cfi: null, percentage: 42.5 });
});
