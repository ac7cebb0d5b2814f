import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { radii, sizes } from '../../theme/tokens';

/** An editor's screen while its item or draft loads. */
export function EditorSkeleton({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={title} titleMode="bar" onBack={() => navigation.goBack()}>
      <Skeleton height={sizes.row} />
      <Skeleton height={4 * sizes.field} radius={radii.input} />
      <Skeleton height={sizes.row} radius={radii.group} />
    </Screen>
  );
}
