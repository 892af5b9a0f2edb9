import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;
const NEUTRAL_CHROMA = 128;

/** Writes `image` as a one-frame greyscale Y4M video, which Chromium's fake camera loops. */
export async function writeCameraVideo(path, image) {
  const luma = await sharp(image)
    .resize(WIDTH, HEIGHT, { fit: 'contain' })
    .flatten()
    .greyscale()
    .raw()
    .toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await writeFile(
    path,
    Buffer.concat([header, luma, Buffer.alloc((WIDTH * HEIGHT) / 2, NEUTRAL_CHROMA)]),
  );
}
