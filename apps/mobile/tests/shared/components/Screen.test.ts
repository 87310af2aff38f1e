import { screen } from '@testing-library/react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../src/shared/components/Screen';
import { launchPhone } from '../../support/app';

test('in landscape, the content stays inside the left and right insets', async () => {
  useSafeAreaInsets.mockReturnValue({ top: 24, right: 48, bottom: 0, left: 32 });

  await launchPhone();

  const [frame] = screen.UNSAFE_getByType(Screen).findAllByType('View');
  expect(frame).toHaveStyle({ paddingLeft: 32, paddingRight: 48 });
});
