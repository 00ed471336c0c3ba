import { randomUUID } from 'node:crypto';
import { PHOTO_LIMITS } from '@boxing/core/club-limits';
import { found, Refusal } from '@boxing/core/refusal';
import type { RosterBoxer } from '@boxing/core/schemas/club';
import { and, eq } from 'drizzle-orm';
import sharp from 'sharp';
import type { StoredBoxer } from '../catalog/load';
import { writeCatalog, type CatalogWrite } from '../catalog/write';
import type { Context } from '../context';
import { boxers } from '../database/schema/catalog';
import { photos } from '../database/schema/photos';
import type { Coach } from '../http/coach-access';
import { rosterBoxer } from '../resources/roster';
import { findOwnBoxer } from './roster';

const FORMATS = ['jpeg', 'png', 'webp'];

function refuseImage(): never {
  throw new Refusal('not_an_image', 'The file is not a whole JPEG, PNG or WebP image.');
}

/** Upright, scaled down and without any of the file's tags, which sharp drops unless asked to keep them. */
async function reencode(file: Buffer): Promise<Buffer> {
  const { megapixels, storedSide } = PHOTO_LIMITS;
  if (file.length === 0) refuseImage();
  // The header alone gives the size, so the limit is ours to check before a pixel is decoded.
  const image = sharp(file, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(refuseImage);
  if (!FORMATS.includes(format)) refuseImage();
  if (width * height > megapixels * 1e6)
    throw new Refusal('too_large', `A photo has at most ${megapixels} megapixels.`);
  return image
    .autoOrient()
    .resize(storedSide, storedSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseImage);
}

async function savePhotoIds(context: Context, write: CatalogWrite, boxer: StoredBoxer): Promise<RosterBoxer> {
  await write.tx
    .update(boxers)
    .set({ photoIds: boxer.photoIds, revision: write.moment.revision })
    .where(eq(boxers.id, boxer.id));
  return rosterBoxer(context.catalog, boxer);
}

export async function addPhoto(
  context: Context,
  coach: Coach,
  boxerId: string,
  file: Buffer,
): Promise<RosterBoxer> {
  // Before the write, which holds up every ring for as long as it lasts.
  const jpeg = await reencode(file);
  return writeCatalog(context, async (write) => {
    const boxer = await findOwnBoxer(context, write.tx, coach, boxerId);
    if (boxer.photoIds.length >= PHOTO_LIMITS.perBoxer)
      throw new Refusal('too_many_photos', `A boxer has at most ${PHOTO_LIMITS.perBoxer} photos.`);
    const id = randomUUID();
    await write.tx.insert(photos).values({ id, boxerId, jpeg });
    return savePhotoIds(context, write, { ...boxer, photoIds: [...boxer.photoIds, id] });
  });
}

export function removePhoto(
  context: Context,
  coach: Coach,
  boxerId: string,
  id: string,
): Promise<RosterBoxer> {
  return writeCatalog(context, async (write) => {
    const boxer = await findOwnBoxer(context, write.tx, coach, boxerId);
    await write.tx.delete(photos).where(and(eq(photos.id, id), eq(photos.boxerId, boxerId)));
    return savePhotoIds(context, write, {
      ...boxer,
      photoIds: boxer.photoIds.filter((other) => other !== id),
    });
  });
}

export async function findPhoto({ db }: Context, id: string): Promise<typeof photos.$inferSelect> {
  const [photo] = await db.select().from(photos).where(eq(photos.id, id));
  return found(photo, 'photo');
}
