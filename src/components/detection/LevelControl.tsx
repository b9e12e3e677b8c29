import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import type { DetectionLevel } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { LEVEL_DISPLAY } from '@/helpers/detection-display';
import { useIsLargeText } from '@/hooks/use-screen-space';

import { PendingBadge } from './PendingBadge';

const LEVELS = ['low', 'medium', 'high'] as const;

const APPEARANCES = {
  unselected: {
    className: 'border-transparent bg-transparent',
    color: 'muted',
  },
  confirmed: {
    className: 'border-foreground bg-foreground',
    color: 'background',
  },
  pending: { className: 'border-warning bg-warning/15', color: 'warning' },
} as const;

interface LevelControlProps {
  level: DetectionLevel;
  confirmedLevel: DetectionLevel;
  pendingNote: string | undefined;
  disabled: boolean;
  onChange: (level: DetectionLevel) => void;
}

/** The requested level is selected, and the level in force has the check mark. */
export const LevelControl = ({
  level,
  confirmedLevel,
  pendingNote,
  disabled,
  onChange,
}: LevelControlProps) => {
  const isLargeText = useIsLargeText();
  const selectedAppearance = pendingNote
    ? APPEARANCES.pending
    : APPEARANCES.confirmed;
  return (
    <View className="gap-2.5 px-4 pb-3">
      <View className="min-h-6 flex-row flex-wrap items-center justify-between">
        <Text weight="semibold">Sensitivity</Text>
        {pendingNote !== undefined && <PendingBadge />}
      </View>
      <View
        role="radiogroup"
        aria-label="Sensitivity"
        className={`rounded-button bg-background p-1 ${isLargeText ? 'flex-col' : 'flex-row'} ${disabled ? 'opacity-50' : 'opacity-100'}`}
      >
        {LEVELS.map((option) => {
          const { className, color } =
            option === level ? selectedAppearance : APPEARANCES.unselected;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={option === level}
              accessibilityHint={LEVEL_DISPLAY[option].description}
              disabled={disabled}
              onPress={() => {
                void selectionAsync();
                onChange(option);
              }}
              className={`min-h-11 flex-row items-center justify-center gap-0.5 rounded-thumbnail border ${isLargeText ? '' : 'flex-1'} ${className}`}
            >
              {option === confirmedLevel && (
                <Icon name="check" size={14} color={color} />
              )}
              <Text variant="small" weight="semibold" color={color}>
                {LEVEL_DISPLAY[option].label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View className="gap-1">
        <Text variant="small" color="muted">
          {LEVEL_DISPLAY[level].description}
        </Text>
        {pendingNote !== undefined && (
          <Text variant="small" color="warning">
            {pendingNote}
          </Text>
        )}
      </View>
    </View>
  );
};
