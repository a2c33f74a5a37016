import { AccessibilityInfo } from 'react-native';
import { showFailureToast } from './feedback';

it('announces a toast to VoiceOver', () => {
  showFailureToast('Couldn’t save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Couldn’t save');
});
