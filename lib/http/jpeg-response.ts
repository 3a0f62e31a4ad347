export function createJpegResponse(jpeg: Buffer<ArrayBuffer>): Response {
  return new Response(jpeg, {
    headers: { 'Content-Type': 'image/jpeg', 'Content-Length': String(jpeg.byteLength) },
  });
}
