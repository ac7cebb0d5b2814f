import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';

const formats = [
  { name: 'goodreads', icon: BookOpen },
  { name: 'storygraph', icon: ChartColumn },
  { name: 'spreadsheet', icon: Table },
] as const;

export function ImportInstructions(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textSecondary">{t('imports.introduction')}</Text>
      <ListGroup
        caption={t('imports.instructions.caption')}
        footnote={t('imports.instructions.footnote')}
      >
        {formats.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`imports.formats.${name}`)}
            subtitle={t(`imports.instructions.${name}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
