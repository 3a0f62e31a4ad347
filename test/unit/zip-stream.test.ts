import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';

import { createZipStream } from '@/lib/export/zip-stream';

const STORAGE_ERROR = new Error('Storage is unreachable');

function createEndlessSource() {
  const source = { entryCount: 0, isClosed: false, entries: generateEntries() };
  async function* generateEntries() {
    try {
      while (true) yield { path: `${source.entryCount++}.jpg`, content: Buffer.alloc(300_000) };
    } finally {
      source.isClosed = true;
    }
  }
  return source;
}

async function* generateFailingEntries() {
  yield { path: 'first.txt', content: 'first' };
  throw STORAGE_ERROR;
}

async function flushEventLoop() {
  for (let iteration = 0; iteration < 200; iteration++) await setImmediate();
}

function collectGarbage() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
}

describe('createZipStream', () => {
  it('preserves non-ASCII paths and text', async () => {
    async function* generateEntries() {
      yield { path: 'Škoda/заметки.txt', content: 'Ελαστικά' };
    }
    const files = unzipSync(await buffer(createZipStream(generateEntries(), vi.fn())));
    expect(strFromU8(files['Škoda/заметки.txt'])).toBe('Ελαστικά');
  });

  it('stops pulling entries while the stream is not read', async () => {
    const source = createEndlessSource();
    await createZipStream(source.entries, vi.fn()).getReader().read();
    await flushEventLoop();
    expect(source.entryCount).toBeLessThan(10);
  });

  it('releases the content of entries that have been read', async () => {
    const contentReferences = [];
    async function* generateEntries() {
      while (true) {
        const content = Buffer.alloc(300_000);
        contentReferences.push(new WeakRef(content.buffer));
        yield { path: `${contentReferences.length}.jpg`, content };
      }
    }
    const reader = createZipStream(generateEntries(), vi.fn()).getReader();
    while (contentReferences.length < 50) await reader.read();
    await flushEventLoop();
    collectGarbage();
    expect(contentReferences.filter((reference) => reference.deref()).length).toBeLessThan(10);
    await reader.cancel();
  });

  it('closes the source when the stream is cancelled', async () => {
    const source = createEndlessSource();
    const reader = createZipStream(source.entries, vi.fn()).getReader();
    await flushEventLoop();
    await reader.cancel();
    await flushEventLoop();
    expect(source.isClosed).toBe(true);
  });

  it('fails instead of ending a partial archive', async () => {
    const stream = createZipStream(generateFailingEntries(), vi.fn());
    await expect(buffer(stream)).rejects.toThrow('Reading a zip entry failed');
  });

  it("reports the source's error", async () => {
    const reportError = vi.fn();
    await Promise.allSettled([buffer(createZipStream(generateFailingEntries(), reportError))]);
    expect(reportError).toHaveBeenCalledExactlyOnceWith(STORAGE_ERROR);
  });
});
