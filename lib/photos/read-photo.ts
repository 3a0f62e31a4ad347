import { eq } from 'drizzle-orm';

import type { UserContext } from '../context';
import { photos } from '../db/schema/photos';
import { withUserTransaction } from '../db/transaction';
import { createNotFoundError } from '../problem-error';
import type { PhotoVariant } from './photo-store';
import { throwPhotoStoreUnavailable } from './photo-store-error';

export async function readOwnedPhoto(
  context: UserContext,
  photoId: string,
  variant: PhotoVariant,
): Promise<Buffer<ArrayBuffer>> {
  const [photo] = await withUserTransaction(context, (transaction) =>
    transaction.select({ storageId: photos.storageId }).from(photos).where(eq(photos.id, photoId)),
  );
  if (!photo) throw createNotFoundError('photo');

  const jpeg = await context.photoStore
    .readPhoto(photo.storageId, variant)
    .catch(throwPhotoStoreUnavailable);
  if (!jpeg) throw createNotFoundError('photo');
  return jpeg;
}
