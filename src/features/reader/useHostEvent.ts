import { useEffect, useEffectEvent } from 'react';

import type { ReaderHost } from '../../epub/ReaderHost';
import type { ReaderEvent, ReaderEventOf } from '../../epub/readerProtocol';

export function useHostEvent<Type extends ReaderEvent['type']>(
  host: ReaderHost,
  type: Type,
  listener: (event: ReaderEventOf<Type>) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => host.on(type, (event) => handleEvent(event)), [host, type]);
}
