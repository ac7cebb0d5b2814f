import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { DictionaryEntry } from '../../domain/lookup/types';
import { createStyles } from '../../theme/createStyles';
import { ReadingSummary } from './ReadingSummary';

interface EntryChoicesProps {
  entry: DictionaryEntry;
  choiceIndex: number;
  onChoose: (index: number) => void;
}

/** The readings of a Chinese entry or the senses of an English one, of which one is chosen. */
export function EntryChoices({ entry, choiceIndex, onChoose }: EntryChoicesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const choices = [
    ...entry.readings.map((reading, index) => (
      <ReadingSummary key={index} reading={reading} isCollapsed={index !== choiceIndex} />
    )),
    ...entry.senses.map((sense, index) => (
      <View key={index}>
        <Text variant="mono" color="accentText">
          {t(`words.partsOfSpeech.${sense.part_of_speech}`)}
        </Text>
        <Text>{sense.definition}</Text>
      </View>
    )),
  ];

  return (
    <ListGroup>
      {choices.map((choice, index) => {
        const isChosen = index === choiceIndex;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(index)}
            style={styles.row}
          >
            <View style={styles.choice}>{choice}</View>
            {choices.length > 1 && (
              <View style={styles.mark}>
                <Icon
                  icon={isChosen ? CircleCheck : Circle}
                  size="xl"
                  color={isChosen ? 'accentText' : 'placeholder'}
                />
              </View>
            )}
          </Touchable>
        );
      })}
    </ListGroup>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  choice: { flex: 1 },
  mark: { paddingTop: spacing.xxs },
}));
