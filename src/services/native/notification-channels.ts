import notifee, {
  type AndroidChannel,
  AndroidImportance,
  type NotificationAndroid,
} from '@notifee/react-native';

import { colors } from '@/helpers/theme';
import type { NotificationChannel } from '@/services/device.service';

type ChannelId = NotificationChannel | 'connection';

const CHANNELS: Record<ChannelId, Omit<AndroidChannel, 'id'>> = {
  visitors: {
    name: 'People and vehicles',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  activity: {
    name: 'Animals and other movement',
    importance: AndroidImportance.DEFAULT,
    vibration: false,
  },
  health: {
    name: 'Camera health',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
  connection: {
    name: 'Watching in the background',
    importance: AndroidImportance.MIN,
    badge: false,
  },
};

/** Creates the channel, which is idempotent, and returns the options that every notification shares. */
export const prepareAndroidOptions = async (
  id: ChannelId,
): Promise<NotificationAndroid> => ({
  channelId: await notifee.createChannel({ id, ...CHANNELS[id] }),
  smallIcon: 'notification_icon',
  color: colors.accent,
  pressAction: { id: 'default' },
});
