export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function roundToDigits(value: number, digitCount: number): number {
  const factor = 10 ** digitCount;
  // Adding 0 turns -0 into 0.
  return Math.round(value * factor) / factor + 0;
}
