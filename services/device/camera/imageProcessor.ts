import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {type Image, Images, type RawPixelData} from 'react-native-nitro-image';
import type {Photo} from 'react-native-vision-camera';

import {type CameraFrame, CHANNEL_ORDERS} from 'domain/exposure/frameStack';
import type {ImageProcessor} from 'services/camera';

const FRAME_LONG_EDGE = 1920;
const STACK_JPEG_QUALITY = 95;
const THUMBNAIL = {width: 400, compress: 0.8};

function createFrame({width, height, pixelFormat, buffer}: RawPixelData): CameraFrame {
  const channelOrder = CHANNEL_ORDERS.find(order => order === pixelFormat);
  if (channelOrder === undefined) {
    throw new Error(`pixelFormat ${pixelFormat} is not one of ${CHANNEL_ORDERS.join(', ')}`);
  }
  return {width, height, channelOrder, pixels: new Uint32Array(buffer, 0, width * height)};
}

/** Returns the pixels of `photo` and disposes of it. Garbage collection would free native images too late. */
export async function decodePhoto(photo: Photo): Promise<CameraFrame> {
  let image: Image | undefined;
  let resizedImage: Image | undefined;
  try {
    image = await photo.toImageAsync();
    const scale = Math.min(1, FRAME_LONG_EDGE / Math.max(image.width, image.height));
    // This runs at scale 1 too: on iOS only resizing applies the orientation to the pixels.
    resizedImage = await image.resizeAsync(Math.round(scale * image.width), Math.round(scale * image.height));
    return createFrame(await resizedImage.toRawPixelDataAsync());
  } finally {
    resizedImage?.dispose();
    image?.dispose();
    photo.dispose();
  }
}

async function encodeFrame({width, height, channelOrder, pixels}: CameraFrame): Promise<string> {
  const image = await Images.loadFromRawPixelDataAsync({
    width,
    height,
    pixelFormat: channelOrder,
    buffer: pixels.buffer,
  });
  try {
    return `file://${await image.saveToTemporaryFileAsync('jpg', STACK_JPEG_QUALITY)}`;
  } finally {
    image.dispose();
  }
}

async function createThumbnail(photoUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(photoUri);
  try {
    const image = await context.resize({width: THUMBNAIL.width}).renderAsync();
    const {uri} = await image
      .saveAsync({format: SaveFormat.JPEG, compress: THUMBNAIL.compress})
      .finally(() => image.release());
    return uri;
  } finally {
    context.release();
  }
}

export const deviceImageProcessor: ImageProcessor = {encodeFrame, createThumbnail};
