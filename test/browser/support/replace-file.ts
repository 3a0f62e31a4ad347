import { rename, writeFile } from 'node:fs/promises';

/** Replaces the file atomically: Chromium memory-maps the camera feed and crashes if it is truncated. */
export async function replaceFile(filePath: string, content: Buffer): Promise<void> {
  const temporaryPath = `${filePath}.tmp`;
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, filePath);
}
