import {format} from 'node:util';

// Tests provoke failures that the app logs. A test that cares asserts on the mocked logger.
jest.mock('utils/logger');

let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...parts) => consoleMessages.push(format(...parts)));
  }
});

// A warning from React or a library fails the test that caused it.
afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`The test wrote to the console:\n${consoleMessages.join('\n')}`);
  }
});
