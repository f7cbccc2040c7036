import sharp from 'sharp';
import {invalid} from '../platform/errors.js';

const SIDE_PIXELS = 512;
const MAX_MEGAPIXELS = 60;

// Strangers' files reach these decoders only. SVG, above all, is not a photo.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map(
    format => `VipsForeignLoad${format}Buffer`,
  ),
});

const refuse = message => {
  throw invalid({photo: message});
};

/** An upright square JPEG that holds the pixels and none of the file's metadata. */
export async function makePortrait(file) {
  if (!file?.length) refuse('That file is empty. Choose a photo.');
  // Only the header is read here, so a huge picture costs nothing to refuse.
  const {width, height, compression} = await sharp(file, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(() =>
      refuse('That file is not a photo. Use a JPEG, PNG, WebP, GIF or AVIF.'),
    );
  if (compression === 'hevc')
    refuse('HEIC photos cannot be read. Save it as a JPEG and try again.');
  if (width * height > MAX_MEGAPIXELS * 1e6)
    refuse(`A photo can be at most ${MAX_MEGAPIXELS} megapixels.`);

  // Many phones write harmless oddities, which the default would refuse.
  return sharp(file, {autoOrient: true, failOn: 'error'})
    .resize(SIDE_PIXELS, SIDE_PIXELS)
    .flatten({background: 'white'})
    .jpeg()
    .toBuffer()
    .catch(() => refuse('That photo is damaged. Choose another.'));
}
