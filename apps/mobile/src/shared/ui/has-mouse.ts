import { Platform } from 'react-native';

/** A mouse cannot swipe, so whatever scrolls sideways needs a visible control. */
export const HAS_MOUSE = Platform.OS === 'web' && matchMedia('(any-pointer: fine)').matches;
