import { fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

test('a press uses the haptic API that follows the system setting', () => {
  render(<Touchable onPress={jest.fn()}>{null}</Touchable>);

  fireEvent.press(screen.getByRole('button'));

  expect(performAndroidHapticsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(impactAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
