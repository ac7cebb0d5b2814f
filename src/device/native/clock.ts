import type { Clock } from '../types';

export const clock: Clock = {
  getNow: () => new Date(),
};
