import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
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
  // Several readings start collapsed, so that all of them are in view. A press expands one.
  const [expandedIndex, setExpandedIndex] = useState<number | null>(
    entry.readings.length === 1 ? 0 : null,
  );
  const choices = [
    ...entry.readings.map((reading, index) => (
      <ReadingSummary key={index} reading={reading} isCollapsed={index !== expandedIndex} />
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

  function selectChoice(index: number): void {
    setExpandedIndex(index);
    onChoose(index);
  }

  return (
    <ListGroup>
      {choices.map((choice, index) => {
        const isChosen = index === choiceIndex;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isChosen}
            onPress={() => selectChoice(index)}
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
