import { Platform } from 'react-native';

import { Text } from './Text';

/** iOS wakes a closed app only through Apple's push service, which the app does not use. */
export const IosNotificationNote = () =>
  Platform.OS === 'ios' && (
    <Text variant="small" color="muted" className="px-1">
      On iPhone and iPad, notifications arrive only while Sunpost is open. You
      will see what you missed when you next open it.
    </Text>
  );
