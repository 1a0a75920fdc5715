import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { PhoneServices } from '../../providers/services';

const FEELS = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Silent on a device that cannot vibrate. */
export const haptics: PhoneServices['haptics'] = {
  play: (feel) => void FEELS[feel]().catch(() => undefined),
};
