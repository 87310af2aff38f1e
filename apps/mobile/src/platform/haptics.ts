import { trigger } from 'react-native-haptic-feedback';

export function playHaptic(): void {
  trigger('impactLight');
}
