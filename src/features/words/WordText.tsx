import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, type TextProps } from '../../components/Text';
import { containsHan } from '../../domain/lookup/characters';
import type { Span } from '../../domain/lookup/types';
import { countCodePoints } from '../../domain/validation';
import { splitSentence } from '../../domain/wordContext';
import type { WordReading } from '../../domain/wordDefinition';
import { createStyles } from '../../theme/createStyles';
import { fonts, maxFontScales } from '../../theme/typography';

const TONE_NAMES = ['first', 'second', 'third', 'fourth'] as const;
const SHORT_CHINESE_LENGTH = 4;
const SHORT_LATIN_LENGTH = 11;

/** Text in the system font, which has every pinyin tone mark. Chinese glosses quote pinyin. */
export function GlossText({ style, ...textProps }: TextProps): ReactElement {
  const styles = useStyles();
  const { children } = textProps;
  const needsSystemFont = typeof children === 'string' && /[\u01cd-\u01dc]/.test(children);
  return <Text {...textProps} style={[needsSystemFont && styles.systemFont, style]} />;
}

interface HeadwordProps {
  text: string;
  /** `hero` is centred above a word's details; `sheet` leads the Lookup sheet. */
  size: 'hero' | 'sheet';
}

export function Headword({ text, size }: HeadwordProps): ReactElement {
  const styles = useStyles();
  const isChinese = containsHan(text);
  const isShort = countCodePoints(text) <= (isChinese ? SHORT_CHINESE_LENGTH : SHORT_LATIN_LENGTH);
  const isHero = size === 'hero';
  const chineseStyle = isHero ? styles.chineseHero : styles.chineseSheet;
  const latinStyle = isHero && styles.latinHero;

  return (
    <Text
      role="heading"
      variant={isShort ? 'screenTitle' : 'detailTitle'}
      isCentered={isHero}
      numberOfLines={isHero ? undefined : 2}
      maxFontSizeMultiplier={maxFontScales.fixed}
      style={isShort && (isChinese ? chineseStyle : latinStyle)}
    >
      {text}
    </Text>
  );
}

export function Pinyin({ style, ...textProps }: TextProps): ReactElement {
  const styles = useStyles();
  return <Text color="accentText" {...textProps} style={[styles.pinyin, style]} />;
}

/** One label for each syllable, which names the syllable if there are several. */
export function ToneLabels({ reading }: { reading: WordReading }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { syllables } = reading;

  return (
    <>
      {syllables.map(({ pinyin, tone }, index) => {
        const label = t(`words.tones.${TONE_NAMES[tone - 1] ?? 'neutral'}`);
        return (
          <View key={index} style={styles.toneLabel}>
            <Text variant="mono" color="textSecondary">
              {syllables.length > 1 && (
                <Pinyin color="textSecondary" style={styles.syllable}>{`${pinyin} · `}</Pinyin>
              )}
              {label}
            </Text>
          </View>
        );
      })}
    </>
  );
}

interface SentenceProps extends TextProps {
  text: string;
  /** The word to emphasise. */
  span: Span | null;
  /** Starts shortly before the word, for a sentence that is cut to a few lines. */
  isPreview?: boolean;
}

export function Sentence({ text, span, isPreview, ...textProps }: SentenceProps): ReactElement {
  const styles = useStyles();
  if (!span) return <Text {...textProps}>{text}</Text>;
  const { before, word, after } = splitSentence(text, span, isPreview);
  return (
    <Text {...textProps}>
      {before}
      <Text variant={textProps.variant} color="accentText" style={[textProps.style, styles.word]}>
        {word}
      </Text>
      {after}
    </Text>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  systemFont: { fontFamily: 'System' },
  chineseHero: { fontFamily: 'System', fontSize: 60, lineHeight: 74, letterSpacing: 0 },
  chineseSheet: { fontFamily: 'System', fontSize: 42, lineHeight: 54, letterSpacing: 0 },
  latinHero: { fontSize: 40, lineHeight: 50 },
  pinyin: { fontFamily: fonts.display, fontSize: 20, lineHeight: 28 },
  syllable: { fontSize: 12, lineHeight: 16 },
  toneLabel: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  word: { fontFamily: fonts.semiBold },
}));
