import sharp from 'sharp';
import { ConflictError, NotFoundError, ValidationError } from '../core/errors.js';
import { sql } from '../core/sql.js';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const MAX_PHOTO_PIXELS = 52_000_000;
const MAX_PHOTO_COUNT = 8;
const STORED_SIZE = 1200;

// Uploads are untrusted, so only the decoders for photos are enabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);

function getPhotoUrl(photoId) {
  return `/api/photos/${photoId}`;
}

// sharp writes no metadata unless asked to, so re-encoding removes the photo's location.
async function reencodePhoto(bytes) {
  try {
    return await sharp(bytes, { limitInputPixels: MAX_PHOTO_PIXELS, autoOrient: true })
      .resize(STORED_SIZE, STORED_SIZE, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  } catch {
    throw new ValidationError({
      imageBase64: 'Choose a JPEG, PNG or WebP photo of up to 50 megapixels.',
    });
  }
}

export async function addPhoto(db, venueId, bytes) {
  const image = await reencodePhoto(bytes);
  return db.runTransaction(async (tx) => {
    const { id } = await tx.queryRow(
      sql`insert into venue_photos (venue_id, image) values (${venueId}, ${image}) returning id`,
    );
    const { photoUrls } = await tx.queryRow(sql`
      update venues set photo_urls = array_append(photo_urls, ${getPhotoUrl(id)})
      where id = ${venueId} returning photo_urls`);
    if (photoUrls.length > MAX_PHOTO_COUNT) {
      throw new ConflictError(
        'too_many_photos',
        `A venue can have up to ${MAX_PHOTO_COUNT} photos.`,
      );
    }
    return { id, url: getPhotoUrl(id) };
  });
}

export async function loadPhoto(db, photoId) {
  const photo = await db.queryRow(sql`select image from venue_photos where id = ${photoId}`);
  if (!photo) throw new NotFoundError();
  return photo.image;
}

export function deletePhoto(db, photoId) {
  return db.execute(sql`
    with photo as (delete from venue_photos where id = ${photoId} returning venue_id)
    update venues set photo_urls = array_remove(photo_urls, ${getPhotoUrl(photoId)})
    from photo where venues.id = photo.venue_id`);
}
