const {formatLogLine} = jest.requireActual('utils/logger');

it.each(['GET /v1/forecast?latitude=69.7&longitude=19', '{"lat":69.65,"lon":-19}', 'position 69.6492, 19.9553'])(
  'removes the coordinates from %p',
  message => {
    expect(formatLogLine('request failed', new Error(message))).not.toMatch(/69|19/);
  },
);

it('keeps a status code', () => {
  expect(formatLogLine('request failed', new Error('status code 503'))).toBe('request failed: status code 503');
});
