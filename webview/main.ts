import { connectBridge, reportFailure } from './bridge';
import { Reader } from './Reader';

const REQUIRED_GLOBALS = ['ResizeObserver', 'FontFace', 'PointerEvent', 'TextDecoder'];

let reader: Reader | null = null;

connectBridge((command) => {
  try {
    if (command.type !== 'open') return reader?.handleCommand(command);
    const missingGlobals = REQUIRED_GLOBALS.filter((name) => !(name in window));
    if (missingGlobals.length > 0)
      throw new Error(`the WebView lacks ${missingGlobals.join(', ')}`);
    reader ??= new Reader(command);
  } catch (error) {
    reportFailure(error);
  }
});
