import { type PropsWithChildren, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput, View } from 'react-native';

import { ScrollContent } from '@/components/ScrollContent';

/** The height above an input that holds its label. */
const LABEL_HEIGHT = 48;

/** Scrolls the focused input to the top once the keyboard is open. iOS leaves it hidden when the scroll view shrinks. */
export const FormContent = ({ children }: PropsWithChildren) => {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y) => scrollRef.current?.scrollTo({ y: y - LABEL_HEIGHT }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollContent ref={scrollRef}>
      <View ref={contentRef} className="gap-6">
        {children}
      </View>
    </ScrollContent>
  );
};
