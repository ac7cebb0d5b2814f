import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/Button';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { useSidePadding } from '../components/useSidePadding';
import { CoverCollage } from '../features/auth/CoverCollage';
import type { RootScreenProps } from '../navigation/routes';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/tokens';
import { maxFontScales } from '../theme/typography';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingHorizontal: useSidePadding(),
    paddingBottom: insets.bottom + spacing.xl,
  };

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <View style={styles.collage}>
        <CoverCollage />
      </View>
      <View style={[styles.introduction, insetStyle]}>
        <View style={styles.brand}>
          <Logo size={40} />
          <Text variant="detailTitle" maxFontSizeMultiplier={maxFontScales.title}>
            {t('common.appName')}
          </Text>
        </View>
        <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={maxFontScales.fixed}>
          {t('auth.welcome.headline')}
        </Text>
        <Text color="textSecondary">{t('auth.welcome.message')}</Text>
        <View style={styles.buttons}>
          <Button label={t('auth.signUp.action')} onPress={() => navigation.navigate('SignUp')} />
          <Button
            variant="raised"
            label={t('auth.signIn.action')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            variant="link"
            size="small"
            label={t('children.pairDevice.action')}
            onPress={() => navigation.navigate('PairDevice')}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  collage: { flexGrow: 1, minHeight: 170 },
  introduction: { gap: spacing.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  buttons: { gap: 10, marginTop: spacing.md },
}));
