import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { ProfileTile } from './ProfileTile';
import { useReadingWith } from './useReadingWith';

export function ReadingWithSheet({
  bookId,
  ...sheetProps
}: SheetControlProps & { bookId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { childProfiles, companions, toggleCompanion } = useReadingWith(bookId);

  return (
    <Sheet
      {...sheetProps}
      title={t('children.together.readingWith')}
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
    >
      <Text color="textSecondary">{t('children.together.hint')}</Text>
      <View style={styles.tiles}>
        {childProfiles.map((child) => (
          <ProfileTile
            key={child.id}
            member={child}
            role="checkbox"
            isSelected={companions.includes(child)}
            onPress={() => toggleCompanion(child.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
