import { createBook, updateBook } from '../../../src/domain/bookMutations';
import {
  changeStatus,
  createLog,
  deleteLog,
  setPosition,
  updateLog,
} from '../../../src/domain/readingMutations';
import { getReadingState } from '../../../src/domain/readingState';
import { EMPTY_TABLES } from '../../../src/domain/tables';
import { TablesDraft } from '../../../src/domain/TablesDraft';
import positionCases from '../../cases/positions.json';
import stateCases from '../../cases/reading-state.json';

const cases = [...stateCases.cases, ...positionCases.cases];
const member_id = 'member';
const book_id = 'book';

const STEP_RUNNERS = {
  change_status: (draft, step) => changeStatus(draft, book_id, { ...step, member_id }),
  set_position: (draft, step) => setPosition(draft, book_id, { ...step, member_id }),
  create_log: (draft, step) =>
    createLog(draft, { ...step, id: step.log, member_id, book_id, seconds: 600, source: 'manual' }),
  update_log: (draft, { log, fields, changed_at }) =>
    updateLog(draft, log, { ...fields, member_id, changed_at }),
  delete_log: (draft, { log }) => deleteLog(draft, log),
  set_page_count: (draft, { page_count }) => updateBook(draft, book_id, { member_id, page_count }),
};

function runCase({ page_count, steps }, repeatCount) {
  const draft = new TablesDraft(EMPTY_TABLES);
  createBook(draft, { id: book_id, member_id, title: 'Heidi', page_count }, '2024-01-01T00:00:00Z');
  for (const step of steps) {
    for (let index = 0; index < repeatCount; index++) STEP_RUNNERS[step.action](draft, step);
  }
  return draft.buildTables();
}

test.each(cases)('$name', (testCase) => {
  const tables = runCase(testCase, 1);

  expect(getReadingState(tables, member_id, book_id)).toMatchObject(testCase.expected_state);
  expect([...tables.book_completions.values()]).toMatchObject(testCase.expected_completions);
});

test('repeating each write changes no case’s result', () => {
  for (const testCase of cases) expect(runCase(testCase, 2)).toEqual(runCase(testCase, 1));
});
