import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Scrim } from './Scrim';

/** A screen's main buttons, which stay in view. The content fades out as it scrolls under them. */
export const Footer = ({ children }: PropsWithChildren) => (
  <View className="gap-2 px-4 pb-3 pt-2">
    <Scrim className="-top-4 h-4" />
    {children}
  </View>
);
