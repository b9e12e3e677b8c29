import { View } from 'react-native';

import { type ColorName, colors } from '@/helpers/theme';

interface DotProps {
  color: ColorName;
}

export const Dot = ({ color }: DotProps) => (
  <View
    className="size-2 rounded-full"
    style={{ backgroundColor: colors[color] }}
  />
);
