import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { setCategoryEnabled } from '@/actions/camera-settings';
import { showErrorToast } from '@/actions/error-toast';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { CATEGORY_DISPLAY } from '@/helpers/categories';
import { colors, getTint } from '@/helpers/theme';
import { useIsOffline } from '@/hooks/use-is-offline';
import { type Camera, SWITCHABLE_CATEGORIES } from '@/stores/cameras.store';

interface CategorySwitchesProps {
  camera: Camera;
}

export const CategorySwitches = ({
  camera: { id, mutedCategories = [] },
}: CategorySwitchesProps) => {
  const isOffline = useIsOffline();
  return (
    <View role="group" aria-label="Notify me about" className="gap-1 px-4 py-2">
      <View
        className={`flex-row flex-wrap gap-x-1.5 ${isOffline ? 'opacity-50' : 'opacity-100'}`}
      >
        {SWITCHABLE_CATEGORIES.map((category) => {
          const isEnabled = !mutedCategories.includes(category);
          const color = isEnabled ? category : 'muted';
          const toggleCategory = () => {
            void selectionAsync();
            setCategoryEnabled(id, category, !isEnabled).catch(showErrorToast);
          };
          return (
            <Touchable
              key={category}
              role="switch"
              aria-checked={isEnabled}
              disabled={isOffline}
              onPress={toggleCategory}
              className="min-h-11 justify-center"
            >
              <View
                className="min-h-[38px] flex-row items-center gap-1.5 rounded-full px-3 py-1"
                style={{
                  backgroundColor: isEnabled
                    ? getTint(category)
                    : colors.background,
                }}
              >
                <Icon
                  name={isEnabled ? 'check' : 'bell-off-outline'}
                  size={16}
                  color={color}
                />
                <Text variant="small" weight="semibold" color={color}>
                  {CATEGORY_DISPLAY[category].pluralLabel}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      {mutedCategories.length > 0 && (
        <Text variant="small" color="muted" className="pb-1">
          {mutedCategories.includes('animal')
            ? 'Muted passages are still listed. Other movement is muted with animals.'
            : 'Muted passages are still listed.'}
        </Text>
      )}
    </View>
  );
};
