import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/use-announcement';
import { hideToast, type Toast, useToastStore } from '@/stores/toast.store';

import { Icon } from './Icon';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and a screen's bottom button. */
const BOTTOM_OFFSET = 80;
/** Live has neither, and its talk button must stay in view. */
const LIVE_BOTTOM_OFFSET = 16;

const TONES = {
  success: { icon: 'check-circle', color: 'accent' },
  warning: { icon: 'alert-circle', color: 'warning' },
  danger: { icon: 'alert-circle', color: 'danger' },
} as const;

const ToastView = ({ message, tone = 'warning', icon }: Toast) => {
  useAnnouncement(message);
  return (
    <SlideIn>
      <View
        role="alert"
        className="min-h-11 flex-row items-center gap-2 rounded-[22px] border border-inactive bg-raised px-5 py-2.5"
      >
        <Icon
          name={icon ?? TONES[tone].icon}
          size={20}
          color={TONES[tone].color}
        />
        <Text variant="small" weight="semibold" className="shrink">
          {message}
        </Text>
      </View>
    </SlideIn>
  );
};

export const ToastHost = () => {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const offset = usePathname().startsWith('/live/')
    ? LIVE_BOTTOM_OFFSET
    : BOTTOM_OFFSET;

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      className="absolute inset-x-4 flex-row justify-center pointer-events-none"
      style={{ bottom: insets.bottom + offset }}
    >
      <ToastView key={toast.message} {...toast} />
    </View>
  );
};
