import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card with a divider between its children. */
export const RowGroup = ({ children }: PropsWithChildren) => (
  <Card>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View className="mx-4 h-px bg-raised" />}
          {child}
        </Fragment>
      ))}
  </Card>
);
