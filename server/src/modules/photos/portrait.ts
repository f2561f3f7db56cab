import { Refusal } from '../../platform/errors';

const SIDE = 440;
const MOST_PIXELS = 64_000_000;

/** A small upright square, with none of the original's metadata, such as where it was taken. */
export async function toPortrait(file: Buffer): Promise<Buffer> {
  // Loaded on first use, since most of a server's days pass without a new photo.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Only the decoders of what cameras save get to see an upload.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`) });
  try {
    return await sharp(file, { autoOrient: true, limitInputPixels: MOST_PIXELS, failOn: 'error' })
      .resize(SIDE, SIDE, { kernel: 'linear' })
      .flatten({ background: 'white' })
      .jpeg({ quality: 78, optimiseCoding: false })
      .toBuffer();
  } catch {
    throw new Refusal(400, 'not_a_photo', { params: { limit: MOST_PIXELS / 1e6 } });
  }
}
