// Globals that Hermes lacks: Intl.PluralRules for i18next, crypto.getRandomValues for uuid, and
// TextDecoder for jose, which constructs one as it loads.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import { TextDecoder } from 'text-encoding-utf-8';

Object.assign(globalThis, { TextDecoder });
