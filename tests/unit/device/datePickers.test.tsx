import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from '../../../src/device/native/AndroidDatePicker';
import { IosDatePicker } from '../../../src/device/native/IosDatePicker';

const props = {
  value: '2026-03-08',
  maximumDate: '2026-03-10',
  accessibilityLabel: 'Date',
  locale: 'en',
  colorScheme: 'dark',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

const expectedDates = {
  value: new Date(2026, 2, 8),
  maximumDate: new Date(2026, 2, 10, 23, 59, 59, 999),
};

describe('IosDatePicker', () => {
  test('shows an inline calendar with local dates', () => {
    render(<IosDatePicker {...props} />);

    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      display: 'inline',
      ...expectedDates,
    });
  });

  test.each([0, 23])('reports the local date of a selection at hour %i', (hour) => {
    render(<IosDatePicker {...props} />);

    fireEvent(screen.getByLabelText('Date'), 'change', {
      nativeEvent: { timestamp: new Date(2026, 2, 9, hour).getTime() },
    });

    expect(props.onSelect).toHaveBeenCalledWith('2026-03-09');
  });
});

describe('AndroidDatePicker', () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const dismiss = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();

  function getDialogOptions() {
    return open.mock.lastCall[0];
  }

  test('opens the dialog with local dates', () => {
    render(<AndroidDatePicker {...props} />);

    expect(getDialogOptions()).toMatchObject(expectedDates);
  });

  test('does not reopen the dialog when a callback changes', () => {
    render(<AndroidDatePicker {...props} />);

    screen.rerender(<AndroidDatePicker {...props} onSelect={jest.fn()} />);

    expect(open).toHaveBeenCalledTimes(1);
  });

  test('reports the selected local date to the latest callback', () => {
    const onSelect = jest.fn();
    render(<AndroidDatePicker {...props} />);
    screen.rerender(<AndroidDatePicker {...props} onSelect={onSelect} />);

    getDialogOptions().onValueChange({}, new Date(2026, 2, 9));

    expect(onSelect).toHaveBeenCalledWith('2026-03-09');
  });

  test('reports a cancelled dialog', () => {
    render(<AndroidDatePicker {...props} />);

    getDialogOptions().onDismiss();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(<AndroidDatePicker {...props} />);

    screen.unmount();

    expect(dismiss).toHaveBeenCalledWith('date');
  });
});
