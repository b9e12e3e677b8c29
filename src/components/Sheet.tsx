import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, useEffect } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/helpers/icons';
import { type ColorName, MAX_CONTENT_WIDTH } from '@/helpers/theme';
import { ignoreSecondTap } from '@/stores/double-tap.store';

import { IconDisc } from './IconDisc';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

export interface SheetProps extends PropsWithChildren {
  visible: boolean;
  /** Called on a backdrop press and on Android's back button. */
  onClose: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  iconColor?: ColorName;
}

export const Sheet = ({
  visible,
  onClose,
  title,
  message,
  icon,
  iconColor,
  children,
}: SheetProps) => {
  const insets = useSafeAreaInsets();
  // A native modal would stay above a screen that a notification opens.
  const isFocused = useIsFocused();
  const isShown = visible && isFocused;
  useEffect(() => (isShown ? ignoreSecondTap : undefined), [isShown]);
  if (!isShown) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          className="absolute inset-0 bg-black/70"
        />
        <View
          onAccessibilityEscape={onClose}
          className="mt-auto w-full shrink self-center"
          style={{ maxWidth: MAX_CONTENT_WIDTH, paddingTop: insets.top + 24 }}
        >
          <SlideIn>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              className="rounded-t-sheet bg-surface"
            >
              <View
                className="gap-2 px-4 pt-6"
                style={{ paddingBottom: insets.bottom + 12 }}
              >
                <View className="items-center gap-2 pb-3">
                  {icon && <IconDisc icon={icon} color={iconColor} size={56} />}
                  <Text
                    role="heading"
                    variant={icon ? 'title' : 'heading'}
                    className="text-center"
                  >
                    {title}
                  </Text>
                  {message !== undefined && (
                    <Text color="muted" className="text-center">
                      {message}
                    </Text>
                  )}
                </View>
                {children}
              </View>
            </ScrollView>
          </SlideIn>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};
