import { LIMITS } from '@timeline/core/limits';
import { badInput, Refusal } from '@timeline/core/refusal';

export const PHOTO_TYPE = 'image/jpeg';

const THUMBNAIL_SIDE = 192;
const READERS = ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`);

function refuseUnreadable(): never {
  throw badInput(
    'not_a_picture',
    'That is not a complete JPEG, PNG or WebP picture. Choose another.',
    'base64',
  );
}

/** A photo and its square thumbnail, upright and drawn afresh, so that no metadata such as a location survives. */
export async function encodePhoto(upload: Buffer): Promise<{ full: Buffer; thumbnail: Buffer }> {
  // Loaded on first use, to keep the server's start quick.
  const { default: sharp } = await import('sharp');
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: READERS });

  // Only the header is read here.
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (width * height > LIMITS.photoMegapixels * 1e6) {
    const message = `A photo can have at most ${LIMITS.photoMegapixels} megapixels. Choose a smaller one.`;
    throw new Refusal(413, { code: 'too_many_pixels', message, field: 'base64' });
  }

  const full = await sharp(upload, { autoOrient: true, failOn: 'truncated' })
    .resize(LIMITS.photoSide, LIMITS.photoSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 84 })
    .toBuffer()
    .catch(refuseUnreadable);
  return { full, thumbnail: await sharp(full).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).jpeg().toBuffer() };
}
