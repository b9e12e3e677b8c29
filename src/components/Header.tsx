import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/helpers/icons';
import { goBack } from '@/hooks/navigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** A quiet label in place of `title`, such as "Step 1 of 4". */
  caption?: string;
  backIcon?: IconName;
  backLabel?: string;
  onBack?: () => void;
  /** One icon button. */
  trailing?: ReactNode;
}

/** The header of a screen that opens above the tabs. */
export const Header = ({
  title,
  caption,
  backIcon = 'chevron-left',
  backLabel = 'Back',
  onBack = goBack,
  trailing,
}: HeaderProps) => (
  <View className="flex-row items-center gap-3 px-4 pb-3 pt-2">
    <IconButton icon={backIcon} label={backLabel} onPress={onBack} />
    <View className="flex-1">
      {title !== undefined && (
        <Text
          limitScale
          role="heading"
          variant="heading"
          numberOfLines={1}
          ellipsizeMode="middle"
          className="text-center"
        >
          {title}
        </Text>
      )}
      {caption !== undefined && (
        <Text
          limitScale
          variant="small"
          weight="semibold"
          color="muted"
          className="text-center"
        >
          {caption}
        </Text>
      )}
    </View>
    <View className="w-11">{trailing}</View>
  </View>
);
