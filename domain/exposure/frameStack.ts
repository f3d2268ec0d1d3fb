/** 257 × 255 is the largest sum that fits in 16 bits. */
const MAX_SUMMED_FRAME_COUNT = 257;
/** About a tenth of a 1440 × 1920 frame. */
const CHUNK_PIXEL_COUNT = 2 ** 18;
const MAX_LEVEL = 255;
const DISPLAY_GAMMA = 2.2;

export const CHANNEL_ORDERS = ['RGBA', 'BGRA', 'ARGB', 'ABGR'] as const;

/** An opaque image with four 8-bit channels per element of `pixels`. */
export interface CameraFrame {
  width: number;
  height: number;
  channelOrder: (typeof CHANNEL_ORDERS)[number];
  pixels: Uint32Array<ArrayBuffer>;
}

/** Levels are gamma-encoded, so `frameCount` times the light raises them by this factor. */
export function computeStackGain(frameCount: number): number {
  return frameCount ** (1 / DISPLAY_GAMMA);
}

/**
 * Maps each channel sum to an output level. The slope is `gain` in the shadows and decreases towards white, so
 * highlights do not clip and alpha stays at MAX_LEVEL.
 */
function createLevelTable(frameCount: number, gain: number): Uint8Array {
  const maxSum = MAX_LEVEL * frameCount;
  return new Uint8Array(maxSum + 1).map((_, sum) => Math.round(MAX_LEVEL * (1 - (1 - sum / maxSum) ** gain)));
}

/** Sums frames in 16 bits per channel. Its memory does not depend on the frame count. */
export class FrameStack {
  frameCount = 0;

  private readonly layout: Omit<CameraFrame, 'pixels'>;
  // Each element holds two 16-bit sums, so one addition serves two channels.
  private readonly evenChannelSums: Uint32Array;
  private readonly oddChannelSums: Uint32Array;

  /** `yieldControl` is awaited after each chunk. If it rejects, the stack is no longer usable. */
  constructor(
    {width, height, channelOrder}: Omit<CameraFrame, 'pixels'>,
    private readonly yieldControl: () => Promise<void>,
  ) {
    this.layout = {width, height, channelOrder};
    this.evenChannelSums = new Uint32Array(width * height);
    this.oddChannelSums = new Uint32Array(width * height);
  }

  async addFrame({width, height, channelOrder, pixels}: CameraFrame): Promise<void> {
    const {layout} = this;
    if (width !== layout.width || height !== layout.height || channelOrder !== layout.channelOrder) {
      throw new Error(`frame layout ${width}x${height} ${channelOrder} differs from ${JSON.stringify(layout)}`);
    }
    if (this.frameCount === MAX_SUMMED_FRAME_COUNT) {
      throw new Error(`frameCount must not exceed ${MAX_SUMMED_FRAME_COUNT}`);
    }
    await this.processChunks((startIndex, endIndex) => this.addPixels(pixels, startIndex, endIndex));
    this.frameCount += 1;
  }

  /** Returns the mean of the frames, brightened by `gain`. */
  async renderFrame(gain: number): Promise<CameraFrame> {
    const levels = createLevelTable(this.frameCount, gain);
    const pixels = new Uint32Array(this.evenChannelSums.length);
    await this.processChunks((startIndex, endIndex) => this.renderPixels(pixels, levels, startIndex, endIndex));
    return {...this.layout, pixels};
  }

  private async processChunks(processChunk: (startIndex: number, endIndex: number) => void): Promise<void> {
    const pixelCount = this.evenChannelSums.length;
    for (let startIndex = 0; startIndex < pixelCount; startIndex += CHUNK_PIXEL_COUNT) {
      processChunk(startIndex, Math.min(startIndex + CHUNK_PIXEL_COUNT, pixelCount));
      await this.yieldControl();
    }
  }

  private addPixels(pixels: Uint32Array, startIndex: number, endIndex: number): void {
    const {evenChannelSums, oddChannelSums} = this;
    for (let index = startIndex; index < endIndex; index++) {
      const pixel = pixels[index];
      evenChannelSums[index] += pixel & 0x00ff00ff;
      oddChannelSums[index] += (pixel >>> 8) & 0x00ff00ff;
    }
  }

  private renderPixels(pixels: Uint32Array, levels: Uint8Array, startIndex: number, endIndex: number): void {
    const {evenChannelSums, oddChannelSums} = this;
    for (let index = startIndex; index < endIndex; index++) {
      const even = evenChannelSums[index];
      const odd = oddChannelSums[index];
      pixels[index] =
        levels[even & 0xffff] | (levels[odd & 0xffff] << 8) | (levels[even >>> 16] << 16) | (levels[odd >>> 16] << 24);
    }
  }
}
