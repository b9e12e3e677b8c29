import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

interface ScrollContentProps extends Pick<
  ScrollViewProps,
  'children' | 'refreshControl'
> {
  /** The gap and vertical padding, in place of a screen's usual ones. */
  spacingClassName?: string;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling column, between its margins. It takes keyboard focus, since it may hold no enabled control. */
export const ScrollContent = ({
  spacingClassName = 'gap-3 pb-4',
  ...props
}: ScrollContentProps) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    showsVerticalScrollIndicator={false}
    contentContainerClassName={`grow px-4 ${spacingClassName}`}
    {...props}
  />
);
