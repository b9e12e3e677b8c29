import { useEffect } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';

import { colors, fontFamilies, MAX_CONTENT_WIDTH } from '@/helpers/theme';
import type { LocalNotification } from '@/services/device.service';

import { dismissBanner, tapBanner, useBannerStore } from './notifications';

const BANNER_DURATION_MS = 12_000;

const Banner = ({ notification }: { notification: LocalNotification }) => {
  const { id, title, body, photoUri } = notification;

  useEffect(() => {
    const timeout = setTimeout(() => dismissBanner(id), BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [id]);

  return (
    <Pressable
      role="alert"
      testID="notification-banner"
      onPress={() => tapBanner(notification)}
      style={styles.banner}
    >
      <View style={styles.content}>
        <Text style={styles.title}>{title}</Text>
        <Text style={styles.body}>{body}</Text>
      </View>
      {photoUri && (
        <Image
          source={{ uri: photoUri }}
          aria-label="Photo of the passage"
          style={styles.photo}
        />
      )}
    </Pressable>
  );
};

/** Stands in for the system's notification banners. */
export const NotificationBanners = () => {
  const banners = useBannerStore((state) => state.banners);
  return (
    <View style={styles.stack}>
      {banners.map((notification) => (
        <Banner key={notification.id} notification={notification} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: 12,
    gap: 8,
    pointerEvents: 'box-none',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: 20,
    backgroundColor: colors.raised,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.6)',
  },
  content: { flex: 1 },
  title: {
    color: colors.foreground,
    fontFamily: fontFamilies.semibold,
    fontSize: 16,
    lineHeight: 22,
  },
  body: {
    color: colors.soft,
    fontFamily: fontFamilies.regular,
    fontSize: 14,
    lineHeight: 19,
  },
  photo: { width: 104, height: 58, borderRadius: 10 },
});
