/** Unlike `text.length`, this counts an emoji outside the Basic Multilingual Plane as one character. */
export function countCodePoints(text: string): number {
  return [...text].length;
}
