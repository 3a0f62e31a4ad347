import { ProblemError } from '../problem-error';

const RETRY_AFTER_SECONDS = 5;

/** Limits the bytes that concurrent uploads hold in one process's memory. */
export function createUploadBudget(maxBytes: number) {
  let totalBytes = 0;

  /** Releases everything that `handleUpload` reserved once it settles. */
  return async function withReservation<Result>(
    handleUpload: (reserveBytes: (byteCount: number) => void) => Promise<Result>,
  ): Promise<Result> {
    let reservedBytes = 0;
    let isReleased = false;

    function reserveBytes(byteCount: number): void {
      // A chunk can still arrive after the upload was rejected.
      if (isReleased) return;
      if (totalBytes + byteCount > maxBytes) {
        throw new ProblemError('service_unavailable', 'Treadlight is busy. Try again shortly.', {
          retryAfterSeconds: RETRY_AFTER_SECONDS,
        });
      }
      totalBytes += byteCount;
      reservedBytes += byteCount;
    }

    try {
      return await handleUpload(reserveBytes);
    } finally {
      totalBytes -= reservedBytes;
      isReleased = true;
    }
  };
}
