import jsQR from 'jsqr';

const MODULE_PIXELS = 4;
const QUIET_ZONE_MODULES = 4;

/** Decodes a matrix of one string per row, in which `1` is a dark module. */
export function decodeQrRows(rows: string[]) {
  const size = (rows.length + 2 * QUIET_ZONE_MODULES) * MODULE_PIXELS;
  const getModuleIndex = (pixelOffset) => Math.floor(pixelOffset / MODULE_PIXELS) - QUIET_ZONE_MODULES;
  const pixels = Array.from({ length: size * size }, (_, index) => {
    const isDark = rows[getModuleIndex(Math.floor(index / size))]?.[getModuleIndex(index % size)] === '1';
    return isDark ? [0, 0, 0, 255] : [255, 255, 255, 255];
  });
  return jsQR(Uint8ClampedArray.from(pixels.flat()), size, size, { inversionAttempts: 'dontInvert' })?.data;
}
