import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// These Android kinds need no permission and exist on every version.
const FEEL = {
  lift: { ios: ImpactFeedbackStyle.Light, android: AndroidHaptics.Long_Press },
  cross: { ios: ImpactFeedbackStyle.Soft, android: AndroidHaptics.Clock_Tick },
  drop: {
    ios: ImpactFeedbackStyle.Medium,
    android: AndroidHaptics.Context_Click,
  },
};

export function haptic(moment: keyof typeof FEEL): void {
  if (Platform.OS === 'ios') impactAsync(FEEL[moment].ios);
  if (Platform.OS === 'android')
    performAndroidHapticsAsync(FEEL[moment].android);
}
