import {ImageManipulator} from 'expo-image-manipulator';
import {Images} from 'react-native-nitro-image';

import {decodePhoto, deviceImageProcessor} from 'services/device/camera/imageProcessor';

jest.mock('react-native-nitro-image', () => ({Images: {loadFromRawPixelDataAsync: jest.fn()}}));
jest.mock('expo-image-manipulator', () => ({ImageManipulator: {manipulate: jest.fn()}, SaveFormat: {JPEG: 'jpeg'}}));

const FRAME = {width: 1, height: 2, channelOrder: 'BGRA', pixels: Uint32Array.of(1, 2)};
const PIXEL_DATA = {width: 1, height: 2, pixelFormat: 'BGRA', buffer: FRAME.pixels.buffer};

function createPhoto(pixelData = PIXEL_DATA) {
  const resizedImage = {toRawPixelDataAsync: async () => pixelData, dispose: jest.fn()};
  const image = {width: 4032, height: 3024, resizeAsync: jest.fn(async () => resizedImage), dispose: jest.fn()};
  return {resizedImage, image, photo: {toImageAsync: async () => image, dispose: jest.fn()}};
}

describe('decodePhoto', () => {
  it('returns the pixels after resizing the long edge to 1920', async () => {
    const {photo, image} = createPhoto();

    expect(await decodePhoto(photo)).toEqual(FRAME);
    expect(image.resizeAsync).toHaveBeenCalledWith(1920, 1440);
  });

  it('disposes of each native object, also for an unsupported pixel format', async () => {
    const nativeObjects = createPhoto({...PIXEL_DATA, pixelFormat: 'unknown'});

    await expect(decodePhoto(nativeObjects.photo)).rejects.toThrow('pixelFormat unknown');
    Object.values(nativeObjects).forEach(({dispose}) => expect(dispose).toHaveBeenCalledTimes(1));
  });
});

it('encodes a frame in the channel order that it was decoded in', async () => {
  const image = {saveToTemporaryFileAsync: jest.fn(async () => '/cache/stack.jpg'), dispose: jest.fn()};
  Images.loadFromRawPixelDataAsync.mockResolvedValue(image);

  expect(await deviceImageProcessor.encodeFrame(FRAME)).toBe('file:///cache/stack.jpg');
  expect(Images.loadFromRawPixelDataAsync).toHaveBeenCalledWith(PIXEL_DATA);
  expect(image.saveToTemporaryFileAsync).toHaveBeenCalledWith('jpg', 95);
});

it('creates a JPEG thumbnail 400 pixels wide', async () => {
  const image = {saveAsync: jest.fn(async () => ({uri: 'file:///cache/thumbnail.jpg'})), release: jest.fn()};
  const context = {resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release: jest.fn()};
  ImageManipulator.manipulate.mockReturnValue(context);

  expect(await deviceImageProcessor.createThumbnail('file:///shots/a.jpg')).toBe('file:///cache/thumbnail.jpg');
  expect(context.resize).toHaveBeenCalledWith({width: 400});
  expect(image.saveAsync).toHaveBeenCalledWith({format: 'jpeg', compress: 0.8});
});
