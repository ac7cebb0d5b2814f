import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import licenses from './licenses.json';

const OPEN_FONT_LICENSE = 'SIL Open Font License 1.1';

const credits: Record<keyof typeof licenses, { name: string; licenseName: string }> = {
  cedict: { name: 'CC-CEDICT', licenseName: 'CC BY-SA 4.0' },
  unihan: { name: 'Unihan 15.0', licenseName: 'Unicode License' },
  wordNet: { name: 'WordNet 3.0', licenseName: 'WordNet License' },
  geist: { name: 'Geist', licenseName: OPEN_FONT_LICENSE },
  geistMono: { name: 'Geist Mono', licenseName: OPEN_FONT_LICENSE },
  spaceGrotesk: { name: 'Space Grotesk', licenseName: OPEN_FONT_LICENSE },
  literata: { name: 'Literata', licenseName: OPEN_FONT_LICENSE },
};

interface CreditRowProps {
  work: keyof typeof credits;
  description?: string;
}

/** Names a third-party work, and opens its licence text. */
export function CreditRow({ work, description }: CreditRowProps): ReactElement {
  const sheet = useSheet();
  const { name, licenseName } = credits[work];

  return (
    <>
      <ListRow
        title={name}
        subtitle={description === undefined ? licenseName : `${description}\n${licenseName}`}
        onPress={() => sheet.open(true)}
      />
      {sheet.value && (
        <Sheet {...sheet.sheetProps} title={name} subtitle={licenseName}>
          <Text selectable variant="small" color="textSecondary">
            {licenses[work].paragraphs.join('\n\n')}
          </Text>
        </Sheet>
      )}
    </>
  );
}
