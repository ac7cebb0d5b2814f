import { useState, type CSSProperties, type FormEvent, type ReactElement } from 'react';
import type { DatePickerProps } from '../../../src/device/types';

const formStyle: CSSProperties = { display: 'flex', gap: 8, padding: '8px 0' };
const controlStyle: CSSProperties = { minHeight: 44, padding: '0 12px', font: '16px system-ui' };
const inputStyle: CSSProperties = { ...controlStyle, flex: 1, minWidth: 0 };

/** Stands in for the system calendar: a date field, and the dialog's OK and Cancel buttons. */
export function BrowserDatePicker({
  value,
  maximumDate,
  accessibilityLabel,
  locale,
  colorScheme,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);

  function submitDate(event: FormEvent): void {
    event.preventDefault();
    onSelect(date);
  }

  return (
    <form data-testid="date-picker" style={{ ...formStyle, colorScheme }} onSubmit={submitDate}>
      <input
        type="date"
        required
        aria-label={accessibilityLabel}
        lang={locale}
        max={maximumDate}
        value={date}
        onChange={(event) => setDate(event.target.value)}
        style={inputStyle}
      />
      <button type="button" onClick={onDismiss} style={controlStyle}>
        Cancel
      </button>
      <button type="submit" style={controlStyle}>
        OK
      </button>
    </form>
  );
}
