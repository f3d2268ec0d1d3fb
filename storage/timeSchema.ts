import {z} from 'zod';

/** A stored time. The range excludes the numbers that Date cannot format. */
export const timeSchema = z
  .number()
  .min(0)
  .max(Date.UTC(9999, 0, 1));
