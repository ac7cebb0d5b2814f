import { z } from 'zod';
import { createIntegerSchema, createRequiredTextSchema, createTextSchema } from './validation';

export const MAX_RATING = 5;
export const MAX_REVIEW_LENGTH = 5000;
export const MAX_EXCERPT_LENGTH = 2000;
export const MAX_LOCATION_LENGTH = 300;

export const ratingSchema = createIntegerSchema(1, MAX_RATING);

export const reviewFormSchema = z.object({
  rating: ratingSchema,
  text: createTextSchema(MAX_REVIEW_LENGTH),
});

export const excerptFormSchema = z.object({
  text: createRequiredTextSchema(MAX_EXCERPT_LENGTH),
  location: createTextSchema(MAX_LOCATION_LENGTH),
});

// A draft has its form's shape and none of its limits. A `rating` of 0 is not chosen yet.
export const reviewDraftSchema = z.object({ rating: z.number(), text: z.string() });
export const excerptDraftSchema = z.object({ text: z.string(), location: z.string() });
