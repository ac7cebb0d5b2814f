import { useRef, useState } from 'react';

import type { SheetControlProps } from './Sheet';

export interface SheetController<Value> {
  /** The argument of `open` until the sheet has left the screen, then null. */
  value: Value | null;
  sheetProps: SheetControlProps;
  open(value: Value): void;
  /** Closes the sheet, then calls `callback`, which may open another sheet or navigate. */
  closeThen(callback: () => void): void;
}

/**
 * The state of one sheet. Render the sheet only while `value` is set, so that each opening starts
 * with fresh state: `{editor.value && <Editor log={editor.value} {...editor.sheetProps} />}`.
 */
export function useSheet<Value = true>(): SheetController<Value> {
  const [value, setValue] = useState<Value | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const closedCallback = useRef<(() => void) | null>(null);

  function open(nextValue: Value): void {
    setValue(nextValue);
    setIsOpen(true);
  }

  function closeThen(callback: () => void): void {
    closedCallback.current = callback;
    setIsOpen(false);
  }

  function handleClosed(): void {
    const callback = closedCallback.current;
    closedCallback.current = null;
    setValue(null);
    callback?.();
  }

  return {
    value,
    open,
    closeThen,
    sheetProps: { isOpen, onClose: () => setIsOpen(false), onClosed: handleClosed },
  };
}
