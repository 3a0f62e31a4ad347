import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { Readable } from 'node:stream';

import { readResponse } from '@/dev/api-client';

export const MULTIPART_BOUNDARY = 'test-boundary';

export function formatPartHeader(partName: string): string {
  return `--${MULTIPART_BOUNDARY}\r\nContent-Disposition: form-data; name="${partName}"; filename="photo.jpg"\r\n\r\n`;
}

/** Opens a multipart POST whose body the test writes itself, so that it can stall or be malformed. */
export function openRawUpload(
  url: string,
  accessToken: string,
  extraHeaders: Record<string, string> = {},
) {
  const request = createRequest(url, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': `multipart/form-data; boundary=${MULTIPART_BOUNDARY}`,
      ...extraHeaders,
    },
  });
  const responseEvent = once(request, 'response');

  return {
    request,
    /** Waits for the response, then closes the connection. */
    async readResponse() {
      const [message] = await responseEvent;
      const response = await readResponse(
        new Response(Readable.toWeb(message), {
          status: message.statusCode,
          headers: message.headers,
        }),
      );
      request.destroy();
      return response;
    },
  };
}
