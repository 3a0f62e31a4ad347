import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { OperatorError } from '@/lib/process/operator-error';

export const splitSchema = z.enum(['train', 'tune', 'test']);
export type Split = z.infer<typeof splitSchema>;

export async function readLabelRows<Row>(
  csvPath: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const records = parse(await readFile(csvPath), {
    columns: true,
    bom: true,
    trim: true,
    skip_empty_lines: true,
  });
  return records.map((record, index) => {
    const result = rowSchema.safeParse(record);
    if (!result.success) {
      throw new OperatorError(`${csvPath}, row ${index + 1}: ${z.prettifyError(result.error)}`);
    }
    return result.data;
  });
}
