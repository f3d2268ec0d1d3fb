/** For a test that provokes an error which React or a library reports on the console. It lasts until the test ends. */
export function silenceConsole() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
}
