import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  select: () => trigger('selection'),
  impact: () => trigger('impactMedium'),
  success: () => trigger('notificationSuccess'),
  error: () => trigger('notificationError'),
};
