import { PHOTO_SIDE_PX } from '@paddling/contract';
import { ImageManipulator, type ImageManipulatorContext, type ImageRef, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;
// JPEG turns transparency black, and the manipulator cannot add a background on a phone. The server adds a white one.
const MAY_BE_TRANSPARENT = /png|webp|gif/;

type Size = { width: number; height: number };
type Picture = Size & { uri: string; mimeType?: string };

const isTooLarge = ({ width, height }: Size): boolean => Math.max(width, height) > PHOTO_SIDE_PX;

function render(context: ImageManipulatorContext, size: Size): Promise<ImageRef> {
  if (isTooLarge(size))
    context.resize(size.width >= size.height ? { width: PHOTO_SIDE_PX } : { height: PHOTO_SIDE_PX });
  return context.renderAsync();
}

/** Draws the pixels upright into a new file, which leaves all metadata behind, and resolves to its address. */
export async function stripPhoto(picture: Picture): Promise<string> {
  const format = MAY_BE_TRANSPARENT.test(picture.mimeType ?? '') ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(picture.uri);
  const images: ImageRef[] = [];
  try {
    let image = await render(context, picture);
    images.push(image);
    // The picker reports a size of 0 when the system gives none, and the server refuses a full-size photo.
    if (isTooLarge(image)) {
      image = await render(context, image);
      images.push(image);
    }
    return (await image.saveAsync({ format, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const image of images) image.release();
    context.release();
  }
}
