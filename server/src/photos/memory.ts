// Works out from its header how much memory a photo takes to shrink. bench/memory.ts checks the result.
import type { Metadata } from 'sharp';

// The resizer holds about this many rows of a PNG. JPEG and WebP are shrunk as they are decoded, and need less.
const PNG_ROWS_HELD = 2200;
const SHRUNK_BYTES = 30e6;

const isJpegFrame = (marker: number): boolean => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

/** 3 for full colour, and 1.5 where colour is halved both ways. sharp calls every kind of subsampling 4:2:0. */
function jpegSamplesPerPixel(jpeg: Buffer, channels: number): number {
  for (let at = 2; at + 10 + 3 * channels <= jpeg.length; at += 2 + jpeg.readUInt16BE(at + 2)) {
    const marker = jpeg.readUInt8(at + 1);
    if (jpeg[at] !== 0xff || marker < 0xc0 || marker === 0xff || (marker >= 0xd0 && marker <= 0xda)) break;
    if (!isJpegFrame(marker)) continue;
    const factors = Array.from({ length: channels }, (_, channel) => jpeg.readUInt8(at + 11 + 3 * channel));
    const samples = factors.map((pair) => (pair >> 4) * (pair & 0xf));
    return samples.reduce((sum, each) => sum + each) / Math.max(...samples);
  }
  return channels;
}

/** A progressive JPEG, an interlaced PNG and a lossless WebP are held whole. Other photos pass through in strips. */
export function bytesToShrink(upload: Buffer, header: Metadata): number {
  const { format, width, height, channels, depth, isProgressive, hasAlpha } = header;
  if (format === 'png') {
    return width * (PNG_ROWS_HELD + (isProgressive ? height : 0)) * channels * (depth === 'ushort' ? 2 : 1);
  }
  if (format === 'webp') {
    // Transparency is stored losslessly, and then copied.
    if (hasAlpha) return SHRUNK_BYTES + width * height * 5;
    return SHRUNK_BYTES + (upload.includes('VP8L') ? width * height * 4 : 0);
  }
  return SHRUNK_BYTES + (isProgressive ? width * height * 2 * jpegSamplesPerPixel(upload, channels) : 0);
}
