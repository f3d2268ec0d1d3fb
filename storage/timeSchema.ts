import {z} from 'zod';

/** A stored time. The range excludes the numbers that Date cannot format. */
export const timeSchema = z
  .number()
  .min(0)
  .max(Date.UTC(9999, 0, 1));

/** `HH:mm` */
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
