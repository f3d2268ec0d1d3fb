import {deviation, mean, range} from 'd3-array';
import {randomLcg, randomNormal} from 'd3-random';

import {computeStackGain, FrameStack} from 'domain/exposure/frameStack';

const SIZE = 96;
const SKY_LEVEL = 30;
const BAND_LEVEL = 40;

function createFrame(width, height, bytes) {
  return {width, height, channelOrder: 'RGBA', pixels: new Uint32Array(Uint8ClampedArray.from(bytes).buffer)};
}

/** The upper half of each frame is a faint green band. */
function createNoisyFrames(frameCount) {
  const getNoise = randomNormal.source(randomLcg(0.7))(0, 8);
  const createPixel = index => [0, (index < (SIZE * SIZE) / 2 ? BAND_LEVEL : SKY_LEVEL) + getNoise(), 0, 255];
  return range(frameCount).map(() => createFrame(SIZE, SIZE, range(SIZE * SIZE).flatMap(createPixel)));
}

async function stackFrames(frames, gain = computeStackGain(frames.length)) {
  const stack = new FrameStack(frames[0], () => Promise.resolve());
  for (const frame of frames) {
    await stack.addFrame(frame);
  }
  return stack.renderFrame(gain);
}

async function stackPixels(pixels, gain) {
  const result = await stackFrames(
    pixels.map(bytes => createFrame(1, 1, bytes)),
    gain,
  );
  return [...new Uint8Array(result.pixels.buffer)];
}

function measureBand({pixels}) {
  const greenLevels = new Uint8Array(pixels.buffer).filter((_, index) => index % 4 === 1);
  const band = greenLevels.subarray(0, greenLevels.length / 2);
  const sky = greenLevels.subarray(greenLevels.length / 2);
  return {level: mean(band), signalToNoise: (mean(band) - mean(sky)) / deviation(sky)};
}

it('improves the signal-to-noise ratio at least 3.5 times with 16 frames', async () => {
  const frames = createNoisyFrames(16);

  const improvement = measureBand(await stackFrames(frames)).signalToNoise / measureBand(frames[0]).signalToNoise;

  expect(improvement).toBeGreaterThanOrEqual(3.5);
});

it('makes a faint band brighter than it is in one frame', async () => {
  const frames = createNoisyFrames(16);

  expect(measureBand(await stackFrames(frames)).level).toBeGreaterThan(2 * measureBand(frames[0]).level);
});

it('averages each channel separately', async () => {
  expect(
    await stackPixels(
      [
        [10, 250, 0, 255],
        [20, 240, 100, 255],
      ],
      1,
    ),
  ).toEqual([15, 245, 50, 255]);
});

it('keeps a signal of less than one level per frame', async () => {
  const pixels = [1, 0, 0, 0].map(level => [level, 0, 0, 255]);

  expect(await stackPixels(pixels, 4)).toEqual([1, 0, 0, 255]);
});

it('keeps highlights distinct under gain', async () => {
  const [red, green] = await stackPixels([[120, 160, 0, 255]], 3);

  expect(red).toBeLessThan(green);
});

it('sums 257 full-scale frames without a carry into the next channel', async () => {
  expect(await stackPixels(Array(257).fill([255, 255, 0, 255]), 1)).toEqual([255, 255, 0, 255]);
});

it('rejects a frame that would overflow 16 bits', async () => {
  await expect(stackPixels(Array(258).fill([0, 0, 0, 255]), 1)).rejects.toThrow('must not exceed 257');
});

it('rejects a frame with another orientation', async () => {
  const bytes = Array(8).fill(0);

  await expect(stackFrames([createFrame(1, 2, bytes), createFrame(2, 1, bytes)])).rejects.toThrow('frame layout 2x1');
});

it('yields at least 10 times while it adds a 1440 × 1920 frame', async () => {
  const frame = {width: 1440, height: 1920, channelOrder: 'RGBA', pixels: new Uint32Array(1440 * 1920)};
  const yieldControl = jest.fn().mockResolvedValue();

  await new FrameStack(frame, yieldControl).addFrame(frame);

  expect(yieldControl.mock.calls.length).toBeGreaterThanOrEqual(10);
});

it('processes each pixel once across chunk boundaries', async () => {
  const frame = {width: 701, height: 801, channelOrder: 'RGBA', pixels: new Uint32Array(701 * 801).fill(0xff102030)};

  expect(new Set((await stackFrames([frame, frame], 1)).pixels)).toEqual(new Set([0xff102030]));
});
