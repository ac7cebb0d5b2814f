import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { SegmentOption } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';

interface OptionRowProps<Value extends string> {
  icon: LucideIcon;
  title: string;
  options: SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the label of `value`, and opens a sheet of `options`. */
export function OptionRow<Value extends string>({
  icon,
  title,
  options,
  value,
  onChange,
}: OptionRowProps<Value>): ReactElement {
  const sheet = useSheet();

  function selectOption(option: SegmentOption<Value>): void {
    onChange(option.value);
    sheet.sheetProps.onClose();
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => sheet.open(true)}
      />
      {sheet.value && (
        <Sheet {...sheet.sheetProps} title={title}>
          <ListGroup>
            {options.map((option) => (
              <ListRow
                key={option.value}
                title={option.label}
                isSelected={option.value === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
