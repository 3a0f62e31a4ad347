export interface Download {
  /** Must be ASCII without quotes, because it is written into a header unescaped. */
  fileName: string;
  contentType: string;
  body: Uint8Array<ArrayBuffer> | ReadableStream<Uint8Array>;
}

export function createDownloadResponse({ fileName, contentType, body }: Download): Response {
  return new Response(body, {
    headers: {
      'Content-Type': contentType,
      'Content-Disposition': `attachment; filename="${fileName}"`,
    },
  });
}
