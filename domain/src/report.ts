import { z } from 'zod';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-GB', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The query of `GET /vehicles/:id/report` and `GET /inspections/:id/report`. */
export const reportQuerySchema = z.object({
  timeZone: z
    .string()
    .refine(isTimeZone, '"timeZone" must be a time zone name, such as Europe/London.')
    .default('UTC'),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;
