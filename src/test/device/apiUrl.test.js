import {checkApiUrl} from '../../device/apiUrl';

test.each([
  ['https://clock.example.com', 'https://clock.example.com'],
  [' HTTPS://clock.example.com:8443/ ', 'https://clock.example.com:8443'],
  ['https://example.com/clock//', 'https://example.com/clock'],
])('%j is the address %s', (typed, address) => {
  expect(checkApiUrl(typed, {release: true})).toBe(address);
});

test.each([undefined, '', ' '])('%j is no preset', typed => {
  expect(checkApiUrl(typed, {release: true})).toBeNull();
});

test('only a debug build accepts plain HTTP', () => {
  const address = 'http://localhost:3000';
  expect(checkApiUrl(address, {release: false})).toBe(address);
  expect(() => checkApiUrl(address, {release: true})).toThrow(
    'starts with https://',
  );
});

test.each([
  'clock.example.com',
  'https://',
  'ftp://example.com',
  'https://ana:pw@example.com',
  'https://example.com?a=1',
])('%j is refused, naming the setting', typed => {
  expect(() => checkApiUrl(typed, {release: false})).toThrow('Set API_URL');
});
