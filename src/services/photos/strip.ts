import { PHOTO_SIDE_PX } from '@paddling/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

type Picture = { uri: string; width: number; height: number };

/** Draws the pixels upright into a new JPEG, which leaves all metadata behind, and resolves to its address. */
export async function stripPhoto({ uri, width, height }: Picture): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > PHOTO_SIDE_PX) {
      context.resize(width >= height ? { width: PHOTO_SIDE_PX } : { height: PHOTO_SIDE_PX });
    }
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }).finally(() => {
      image.release();
    });
    return saved.uri;
  } finally {
    context.release();
  }
}
