import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FadeInView } from '../../components/FadeInView';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  READER_FONTS,
  READER_MODES,
  type NumericSettingName,
  type ReaderSettings,
  type ReaderThemeName,
} from '../../domain/readerSettings';
import { createStyles } from '../../theme/createStyles';
import type { ReaderLayout } from './readerLayout';
import { SettingStepper } from './SettingStepper';
import { ThemeSwatches } from './ThemeSwatches';
import type { ChangeSettings } from './useReaderAppearance';

/** From the panel's top to the safe area's bottom: the Bar section, and the bar at its highest. */
const RESERVED_HEIGHT = 460;

const SECTIONS = ['text', 'page', 'bar'] as const;

type Section = (typeof SECTIONS)[number];

const STEPPERS: Record<Section, NumericSettingName[]> = {
  text: ['fontScale', 'lineSpacing'],
  page: ['padTop', 'padBottom'],
  bar: ['barOffset', 'overlayOpacity', 'barFontSize'],
};

interface SettingsPanelProps {
  settings: ReaderSettings;
  themeName: ReaderThemeName;
  layout: ReaderLayout;
  onChange: ChangeSettings;
  onClose: () => void;
}

/** Has no scrim and does not move, so that each change shows on the page and the bar around it. */
export function SettingsPanel({
  settings,
  themeName,
  layout,
  onChange,
  onClose,
}: SettingsPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [section, setSection] = useState<Section>('text');
  const frameStyle = {
    paddingTop: Math.max(height - layout.safeBottom - RESERVED_HEIGHT, layout.safeTop),
    paddingBottom: layout.safeBottom,
  };

  return (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.frame, frameStyle]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <FadeInView role="dialog" aria-label={t('reader.bar.settings')} style={styles.panel}>
        <View style={styles.header}>
          <View style={styles.sections}>
            <SegmentedControl
              label={t('reader.bar.settings')}
              options={SECTIONS.map((value) => ({
                value,
                label: t(`reader.settings.sections.${value}`),
              }))}
              value={section}
              onChange={setSection}
            />
          </View>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {section === 'text' && (
            <>
              <ThemeSwatches value={themeName} onChange={(theme) => onChange({ theme })} />
              <SegmentedControl
                variant="tonal"
                label={t('reader.settings.names.font')}
                options={READER_FONTS.map((value) => ({
                  value,
                  label: t(`reader.settings.fonts.${value}`),
                }))}
                value={settings.font}
                onChange={(font) => onChange({ font })}
              />
            </>
          )}
          {section === 'page' && (
            <SegmentedControl
              variant="tonal"
              label={t('reader.settings.names.mode')}
              options={READER_MODES.map((value) => ({
                value,
                label: t(`reader.settings.modes.${value}`),
              }))}
              value={settings.mode}
              onChange={(mode) => onChange({ mode })}
            />
          )}
          {STEPPERS[section].map((name) => (
            <SettingStepper key={name} name={name} settings={settings} onChange={onChange} />
          ))}
        </ScrollView>
      </FadeInView>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  frame: { alignItems: 'center', paddingHorizontal: spacing.md },
  panel: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 10px 32px ${colors.shadow}`,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  sections: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
