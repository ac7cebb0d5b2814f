import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { createStyles } from '../../theme/createStyles';
import { useManagedChildren } from './profileHooks';

interface ReadWithFieldProps {
  childIds: string[];
  onChange: (childIds: string[]) => void;
}

/** Renders nothing unless the current member is a guardian with child profiles. */
export function ReadWithField({ childIds, onChange }: ReadWithFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const childProfiles = useManagedChildren();

  if (childProfiles.length === 0) return null;
  return (
    <Field label={t('children.together.readWith')} note={t('common.optional')}>
      <View style={styles.chips}>
        {childProfiles.map(({ id, display_name }) => {
          const isSelected = childIds.includes(id);
          const otherIds = childIds.filter((childId) => childId !== id);
          return (
            <Chip
              key={id}
              role="checkbox"
              icon={isSelected ? Check : Plus}
              label={display_name}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? otherIds : [...otherIds, id])}
            />
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(() => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}));
