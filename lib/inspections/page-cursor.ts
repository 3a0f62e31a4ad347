import { z } from 'zod';

import { createFieldProblem } from '../problem-error';

const cursorSchema = z.object({
  // PostgreSQL has no year 0000.
  capturedAt: z.iso.datetime().regex(/^(?!0000)/),
  id: z.uuid(),
});
type PageCursor = z.infer<typeof cursorSchema>;

export function encodeCursor({ capturedAt, id }: PageCursor): string {
  return Buffer.from(`${capturedAt} ${id}`).toString('base64url');
}

export function decodeCursor(cursor: string): PageCursor {
  const [capturedAt, id] = Buffer.from(cursor, 'base64url').toString().split(' ');
  const result = cursorSchema.safeParse({ capturedAt, id });
  if (result.success) return result.data;
  throw createFieldProblem('validation_failed', { cursor: '"cursor" is not valid.' });
}
