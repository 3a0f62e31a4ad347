import { PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  /** Text is deflated; binary content is stored as it is. */
  content: string | Buffer;
}

/**
 * Pulls from `entries` only as fast as the stream is read, and stops when it is cancelled. If
 * `entries` throws, the stream fails without a central directory, so no partial archive opens.
 */
export function createZipStream(
  entries: AsyncIterable<ZipEntry>,
  reportError: (error: unknown) => void,
): ReadableStream<Uint8Array> {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const chunks: AsyncIterator<Buffer> = output[Symbol.asyncIterator]();
  const cancellation = new AbortController();

  // `Readable.toWeb` is not used: in Node 20 its queue counts chunks against a limit in bytes.
  return new ReadableStream({
    start(controller) {
      writeEntries(zipFile, entries, cancellation.signal).catch((error: unknown) => {
        if (cancellation.signal.aborted) return;
        reportError(error);
        // Next.js prints a stream's error unredacted, and a query error contains its parameters.
        controller.error(new Error('Reading a zip entry failed'));
      });
    },
    async pull(controller) {
      const chunk = await chunks.next();
      if (chunk.done) controller.close();
      else controller.enqueue(chunk.value);
    },
    cancel: () => cancellation.abort(),
  });
}

async function writeEntries(
  zipFile: ZipFile,
  entries: AsyncIterable<ZipEntry>,
  signal: AbortSignal,
): Promise<void> {
  for await (const { path, content } of entries) {
    // yazl keeps every source until the end, and one from `Readable.from` would retain `content`.
    const source = new PassThrough().end(content);
    // Unlike `addBuffer`, `addReadStream` respects the output's back-pressure.
    zipFile.addReadStream(source, path, { compress: typeof content === 'string' });
    await finished(source, { signal });
  }
  zipFile.end();
}
