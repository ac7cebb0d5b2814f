import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { ErrorBoundary } from '../../../src/components/ErrorBoundary';
import { Text } from '../../../src/components/Text';
import { i18n } from '../../../src/i18n/i18n';

afterEach(() => jest.restoreAllMocks());

test('Try again mounts the children again after a rendering error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('rendering failed');
    return <Text>Recovered</Text>;
  }
  render(
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </I18nextProvider>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.queryByText('Recovered')).not.toBeNull();
});
