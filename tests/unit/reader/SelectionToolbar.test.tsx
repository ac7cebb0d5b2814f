import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { ReaderHost } from '../../../src/epub/ReaderHost';
import { SelectionToolbar } from '../../../src/features/reader/SelectionToolbar';
import { i18n } from '../../../src/i18n/i18n';

jest.mock('../../../src/state/appServices', () => ({ useDevice: () => ({}) }));
jest.mock('../../../src/sync/hooks', () => ({ useWriteContext: () => ({}) }));

function selectText(text) {
  const host = new ReaderHost({ book: { entries: [] } });
  const selection = {
    text,
    cfi: 'epubcfi(/6/2)',
    tocLabel: null,
    percentage: 1,
    top: 300,
    bottom: 340,
  };
  render(
    <QueryClientProvider client={new QueryClient()}>
      <I18nextProvider i18n={i18n}>
        <SelectionToolbar
          host={host}
          file={{ id: 'file' }}
          layout={{ textTop: 90, textBottom: 90 }}
        />
      </I18nextProvider>
    </QueryClientProvider>,
  );
  act(() => host.handleMessage(JSON.stringify({ type: 'selectionChanged', selection })));
}

test('2,000 code points can be saved', () => {
  selectText('𠮷'.repeat(2000));

  expect(screen.getByRole('button', { name: 'Save excerpt' })).toBeEnabled();
});

test('a longer selection cannot be saved, and the toolbar says why', () => {
  selectText('a'.repeat(2001));

  expect(screen.getByRole('button', { name: 'Save excerpt' })).toBeDisabled();
  expect(screen.getByText(/up to 2,000 characters/)).toBeOnTheScreen();
});
