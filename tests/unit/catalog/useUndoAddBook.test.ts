import { renderHook } from '@testing-library/react-native';
import { useUndoAddBook } from '../../../src/features/catalog/useUndoAddBook';
import { useIsChildCurrent } from '../../../src/sync/hooks';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: String }) }));
jest.mock('../../../src/sync/hooks', () => ({
  useIsChildCurrent: jest.fn(),
  useWriteContext: jest.fn(),
}));

test.each([
  ['a child profile gets no undo', true, null],
  ['an adult gets an undo', false, expect.any(Function)],
])('%s', (_name, isChildCurrent, expected) => {
  jest.mocked(useIsChildCurrent).mockReturnValue(isChildCurrent);
  const { result } = renderHook(useUndoAddBook);
  expect(result.current).toEqual(expected);
});
