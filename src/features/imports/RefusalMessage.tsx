import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { DateOrder, ImportRefusal } from './importFile';

const dateOrders = ['day_first', 'month_first'] as const;

interface RefusalMessageProps {
  refusal: ImportRefusal;
  onSelectDateOrder: (dateOrder: DateOrder) => void;
}

/** Why the whole file cannot be read, and how to fix it. */
export function RefusalMessage({ refusal, onSelectDateOrder }: RefusalMessageProps): ReactElement {
  const { t } = useTranslation();
  const { cause } = refusal;
  const title = t(`imports.refusals.${cause}.title`);
  const message = t(`imports.refusals.${cause}.message`, {
    rowNumber: refusal.row_number ?? '',
    value: refusal.value ?? '',
  });
  const isAmbiguous = cause === 'ambiguous_dates';
  useAnnouncement(title);

  return (
    <>
      <EmptyState icon={isAmbiguous ? CalendarDays : FileX} title={title} message={message} />
      {isAmbiguous && (
        <ListGroup>
          {dateOrders.map((dateOrder) => (
            <ListRow
              key={dateOrder}
              title={t(`imports.dateOrders.${dateOrder}.title`)}
              subtitle={t(`imports.dateOrders.${dateOrder}.example`)}
              onPress={() => onSelectDateOrder(dateOrder)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
