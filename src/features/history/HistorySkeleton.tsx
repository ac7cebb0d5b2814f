import type { ReactElement } from 'react';

import { Skeleton } from '../../components/Skeleton';
import { radii } from '../../theme/tokens';

export function HistorySkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="70%" height={36} radius={radii.round} />
      <Skeleton height={132} radius={radii.group} />
      <Skeleton height={198} radius={radii.group} />
    </>
  );
}
