import { createContext } from 'react';
import type { PlaybackService } from './PlaybackService';

export const PlaybackContext = createContext<PlaybackService | null>(null);
