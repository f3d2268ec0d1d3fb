/** Matches every decimal number, and an integer that follows a coordinate's field name. */
const COORDINATE_PATTERN = /(\b(?:lat|lon|latitude|longitude)\W{1,3})\d+(?:\.\d+)?|\d+\.\d+/gi;

/** Reads only `error.message`: an axios error also carries the request, which can hold coordinates. */
export function formatLogLine(message: string, error?: unknown): string {
  const line = error instanceof Error ? `${message}: ${error.message}` : message;
  return line.replace(COORDINATE_PATTERN, '$1[redacted]');
}

/** Records a failure that the app recovers from, such as an unreachable feed. */
export function logWarning(message: string, error?: unknown): void {
  console.info(`[warning] ${formatLogLine(message, error)}`);
}

/** Records a defect. */
export function logError(message: string, error?: unknown): void {
  console.error(formatLogLine(message, error));
}
