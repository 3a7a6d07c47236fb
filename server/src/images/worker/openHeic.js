import decode from 'heic-decode';
import sharp from 'sharp';

const MAX_SEGMENT_BYTES = 0xffff;

/**
 * sharp can convert from a colour profile inside a file, but can't be told the
 * profile of bare pixels. So they pass through a JPEG that carries it.
 */
async function withProfile(picture, profile) {
  const header = Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1');
  const segmentBytes = header.length - 2 + profile.length;
  if (segmentBytes > MAX_SEGMENT_BYTES) {
    return picture;
  }
  header.writeUInt16BE(segmentBytes, 2);
  const jpeg = await picture
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  return sharp(
    Buffer.concat([jpeg.subarray(0, 2), header, profile, jpeg.subarray(2)]),
  );
}

/**
 * A HEIC file as an upright sharp picture. The prebuilt sharp can measure one,
 * but not decode it. `profile` is the file's ICC profile, if it has one.
 */
export async function openHeic(buffer, profile) {
  const { width, height, data } = await decode({ buffer });
  const raw = { width, height, channels: 4 };
  const picture = sharp(data, { raw }).removeAlpha();
  return profile ? withProfile(picture, profile) : picture;
}
