import { EXAMPLE_CONFIG } from '../dev/example-config';
import { parseReleaseConfig } from '../src/release-config';

const [EXAMPLE_LINK] = EXAMPLE_CONFIG.officialLinks;

test.each(['https://mikor.example', 'https://mikor.example:8443'])('accepts publicUrl %s', (publicUrl) => {
  expect(parseReleaseConfig({ ...EXAMPLE_CONFIG, publicUrl })).toEqual({ ...EXAMPLE_CONFIG, publicUrl });
});

test.each([
  'http://mikor.example',
  'https://mikor.example/',
  'https://mikor.example/api',
  'https://Mikor.example',
  'https://mikor.example:443',
  'https://user@mikor.example',
])('rejects publicUrl %s', (publicUrl) => {
  expect(() => parseReleaseConfig({ ...EXAMPLE_CONFIG, publicUrl })).toThrow("publicUrl: Expected the server's origin");
});

test.each([
  [{ url: 'http://festival.example' }, 'officialLinks.0.url: Expected an https:// address'],
  [{ labelHu: '' }, 'officialLinks.0.labelHu: Expected a label'],
])('rejects an official link with %o', (changes, expectedMessage) => {
  const officialLinks = [{ ...EXAMPLE_LINK, ...changes }];

  expect(() => parseReleaseConfig({ ...EXAMPLE_CONFIG, officialLinks })).toThrow(expectedMessage);
});

test('an unfilled configuration names the file and both fields', () => {
  expect(() => parseReleaseConfig({ publicUrl: '', officialLinks: [] })).toThrow(
    /release-config\.json .*\n {2}publicUrl: .*\n {2}officialLinks: /,
  );
});
