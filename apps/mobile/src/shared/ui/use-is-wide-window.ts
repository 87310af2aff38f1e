import { Platform, useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 720;
/** A phone in landscape is wide, but has no height to spare. */
const MIN_WIDE_HEIGHT = 480;

/** True in a browser window of tablet or desktop size. */
export function useIsWideWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return Platform.OS === 'web' && width >= MIN_WIDE_WIDTH && height >= MIN_WIDE_HEIGHT;
}
