import { z } from 'zod';

export const PHOTO_DIRECTORY = z
  .string('Set REAL_PHOTO_DIR to a directory with condition.csv and markings.csv')
  .parse(process.env.REAL_PHOTO_DIR);
