import { LIMITS } from '@kissmile/core';
import sharp from 'sharp';
import { Refusal } from '../../support/refusal.js';

// Uploads are untrusted, so libvips may use only these three decoders. This is process-wide.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// No image is processed twice, so libvips' operation cache would only hold memory.
sharp.cache(false);

function throwInvalidImage() {
  throw new Refusal(422, 'invalid_image');
}

/** Re-encodes `upload` as an upright JPEG within `LIMITS.photoEdgePixels`, without metadata. */
export async function encodePhoto(upload) {
  if (upload.length === 0) throwInvalidImage();
  // Reads only the header, so an oversized image is refused before it is decoded.
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  if (width * height > LIMITS.photoMegapixels * 1e6)
    throw new Refusal(413, 'too_many_pixels', { megapixels: LIMITS.photoMegapixels });

  const edge = LIMITS.photoEdgePixels;
  return sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwInvalidImage);
}
