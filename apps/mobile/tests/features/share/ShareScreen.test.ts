import { screen } from '@testing-library/react-native';
import { StyleSheet, useColorScheme } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Path, Rect } from 'react-native-svg';
import { advanceTimers, getButton, launchPhone, pressButton } from '../../support/app';
import { decodeQrRows } from '../../support/qr-code';

const SHARE_URL = 'https://mikor.example/download';

async function openShare() {
  const phone = await launchPhone();
  await pressButton('Share');
  return phone;
}

function getQrCode() {
  return screen.getByRole('img', { name: 'QR code of the link to Mikor' }).findByType(QRCode);
}

/** Rasterises the rendered path, in which each run of dark modules is one horizontal stroke. */
function readRenderedRows() {
  const { d, strokeWidth: moduleSize } = getQrCode().findByType(Path).props;
  const moduleCount = Math.round(getQrCode().props.size / moduleSize);
  const rows = Array.from({ length: moduleCount }, () => Array(moduleCount).fill(0));
  for (const [, startX, y, endX] of d.matchAll(/M(\S+) (\S+) L(\S+)/g)) {
    rows[Math.floor(y / moduleSize)].fill(1, Math.round(startX / moduleSize), Math.round(endX / moduleSize));
  }
  return rows.map((row) => row.join(''));
}

afterEach(() => useColorScheme.mockReturnValue('light'));

test('the rendered QR code decodes to the share link', async () => {
  await openShare();

  expect(decodeQrRows(readRenderedRows())).toBe(SHARE_URL);
});

test.each(['light', 'dark'])('in the %s theme the code is dark on white, with a quiet zone', async (colorScheme) => {
  useColorScheme.mockReturnValue(colorScheme);
  await openShare();

  const { stroke, strokeWidth: moduleSize } = getQrCode().findByType(Path).props;
  const quietZone = StyleSheet.flatten(getQrCode().parent.props.style);
  expect(stroke).toMatch(/^#([01].){3}$/);
  expect(getQrCode().findByType(Rect).props.fill).toBe('#FFFFFF');
  expect(quietZone.backgroundColor).toBe('#FFFFFF');
  expect(quietZone.padding).toBeGreaterThanOrEqual(4 * moduleSize);
});

test('"Share link" opens the share sheet', async () => {
  const phone = await openShare();

  await pressButton('Share link');

  expect(phone.sharedContents).toEqual([{ message: expect.stringContaining('Mikor'), url: SHARE_URL }]);
});

test('a failed share sheet is reported', async () => {
  const phone = await openShare();
  phone.openShareSheet = () => Promise.reject(new Error('No activity'));

  await pressButton('Share link');

  expect(screen.getByText('Sharing didn’t work. Copy the link instead.')).toBeOnTheScreen();
});

test('"Copy link" copies the link and confirms for a moment', async () => {
  const phone = await openShare();

  await pressButton('Copy link');
  expect(phone.clipboardText).toBe(SHARE_URL);
  expect(getButton('Link copied')).toBeOnTheScreen();
  await advanceTimers(2500);

  expect(getButton('Copy link')).toBeOnTheScreen();
});
