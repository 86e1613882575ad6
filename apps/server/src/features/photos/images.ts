import { limits } from '@foyer/domain';
import sharp from 'sharp';
import { Refusal } from '../../platform/errors';

const THUMB_LONG_EDGE = 480;
const JPEG_QUALITY = 80;

const signatures: [format: string, opening: RegExp][] = [
  ['JPEG', /^\xff\xd8\xff/],
  ['PNG', /^\x89PNG/],
  ['WebP', /^RIFF.{4}WEBP/s],
  ['AVIF', /^.{4}ftypavi/s],
  ['HEIC', /^.{4}ftyp(hei|hev|mif1|msf1)/s],
  ['GIF', /^GIF8/],
  ['PDF', /^%PDF/],
];
const accepted = ['JPEG', 'PNG', 'WebP'];

// Every upload is new, so a cache would only hold memory.
sharp.cache(false);

/** Judged by its opening bytes, so that no other format's decoder ever sees an upload. */
function requireAcceptedFormat(upload: Buffer): void {
  const opening = upload.toString('latin1', 0, 16);
  const [format] = signatures.find(([, signature]) => signature.test(opening)) ?? [];
  if (!format) throw new Refusal('unsupported_photo');
  if (!accepted.includes(format)) {
    throw new Refusal('unsupported_photo', {
      message: `This file is ${format}. Photos must be JPEG, PNG or WebP`,
    });
  }
}

const toJpeg = (image: Buffer, longEdge: number): Promise<Buffer> =>
  sharp(image, { limitInputPixels: limits.photoPixels, failOn: 'error' })
    .autoOrient()
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();

/** Upright JPEGs on white, with no metadata. */
export async function normalise(upload: Buffer): Promise<{ full: Buffer; thumb: Buffer }> {
  requireAcceptedFormat(upload);
  const full = await toJpeg(upload, limits.photoLongEdge).catch(({ message }: Error) => {
    throw message.includes('pixel limit')
      ? new Refusal('too_large', {
          message: `Photos can have at most ${limits.photoPixels / 1e6} megapixels`,
        })
      : new Refusal('unsupported_photo', { message: "This photo is damaged and can't be read" });
  });
  return { full, thumb: await toJpeg(full, THUMB_LONG_EDGE) };
}
