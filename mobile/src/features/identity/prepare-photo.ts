import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const LONGEST_SIDE = 1600;

/** Re-encodes a photo as a smaller, upright JPEG without its metadata. Returns base64. */
export async function preparePhoto(uri: string): Promise<string> {
  const drawing = ImageManipulator.manipulate(uri);
  const original = await drawing.renderAsync();
  const { width, height } = original;
  const size =
    width > height
      ? { width: Math.min(width, LONGEST_SIDE) }
      : { height: Math.min(height, LONGEST_SIDE) };
  const image = await drawing.resize(size).renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.7,
    base64: true,
  });
  for (const held of [drawing, original, image]) held.release();
  if (!base64) throw new Error('The picture could not be encoded');
  return base64;
}
