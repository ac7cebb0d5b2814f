import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { version } from '../../package.json';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Logo } from '../components/Logo';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { CreditRow } from '../features/about/CreditRow';
import type { RootScreenProps } from '../navigation/routes';
import { createStyles } from '../theme/createStyles';

const LOGO_SIZE = 76;

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Screen title={t('words.about.title')} titleMode="bar" onBack={() => navigation.goBack()}>
      <View style={styles.identity}>
        <Logo size={LOGO_SIZE} />
        <Text role="heading" variant="detailTitle" style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text color="textSecondary" isCentered>
          {t('words.about.tagline')}
        </Text>
        <Text selectable variant="mono" color="textSecondary">
          {t('words.about.version', { version })}
        </Text>
      </View>
      <ListGroup
        caption={t('words.about.dictionaries')}
        footnote={t('words.about.dictionariesNote')}
      >
        <CreditRow work="cedict" description={t('words.about.chineseDictionary')} />
        <CreditRow work="unihan" description={t('words.about.readingOrder')} />
        <CreditRow work="wordNet" description={t('words.about.englishDictionary')} />
      </ListGroup>
      <ListGroup
        caption={t('words.about.modelWritten')}
        footnote={t('words.about.modelWrittenNote')}
      >
        <ListRow title={t('words.about.catalog')} subtitle={t('words.about.catalogDescription')} />
        <ListRow
          title={t('words.about.functionWords')}
          subtitle={t('words.about.functionWordsDescription')}
        />
      </ListGroup>
      <ListGroup caption={t('words.about.fonts')}>
        <CreditRow work="geist" />
        <CreditRow work="geistMono" />
        <CreditRow work="spaceGrotesk" />
        <CreditRow work="literata" />
      </ListGroup>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  name: { marginTop: spacing.sm },
}));
