import { z } from 'zod';

import { parseIntegerText } from './validation';

/** The minutes of a week, which is the server's limit. */
export const MAX_WEEKLY_GOAL_MINUTES = 10_080;

export const weeklyGoalFormSchema = z.object({
  weekly_goal_minutes: z
    .string()
    .transform(parseIntegerText)
    .pipe(z.int('invalid').min(1, 'invalid').max(MAX_WEEKLY_GOAL_MINUTES, 'invalid')),
});

export interface GoalProgress {
  /** Rounded down, so that 100 means reached. May exceed 100. */
  percent: number;
  remainingMinutes: number;
}

export function calculateGoalProgress(weekMinutes: number, goalMinutes: number): GoalProgress {
  return {
    percent: Math.floor((weekMinutes * 100) / goalMinutes),
    remainingMinutes: Math.max(0, goalMinutes - weekMinutes),
  };
}
