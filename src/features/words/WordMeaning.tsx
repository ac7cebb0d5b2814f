import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VocabWord } from '../../api/types';
import { Text } from '../../components/Text';
import { getChosenReading, getMainMeaning } from '../../domain/wordDefinition';
import { createStyles } from '../../theme/createStyles';
import { GlossText, Pinyin, ToneLabels } from './WordText';

/** The chosen reading and the main meaning, centred below a headword. */
export function WordMeaning({ word }: { word: VocabWord }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reading = getChosenReading(word);
  const meaning = getMainMeaning(word);

  return (
    <View style={styles.container}>
      {reading && (
        <>
          <Pinyin isCentered style={styles.pinyin}>
            {reading.pinyin}
          </Pinyin>
          <View style={styles.tones}>
            <ToneLabels reading={reading} />
          </View>
        </>
      )}
      {meaning === '' ? (
        <Text color="textSecondary" isCentered>
          {word.is_definition_pending ? t('words.pendingDefinition') : t('words.noDefinition')}
        </Text>
      ) : (
        <GlossText isCentered style={styles.meaning}>
          {meaning}
        </GlossText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.xs },
  pinyin: { fontSize: 24, lineHeight: 32 },
  tones: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  meaning: { marginTop: spacing.sm, fontSize: 17, lineHeight: 25 },
}));
