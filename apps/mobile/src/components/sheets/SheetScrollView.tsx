import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

// Keeps the label above the focused input visible.
const INPUT_TOP_MARGIN = 32;

type SheetScrollViewProps = { contentStyle: StyleProp<ViewStyle>; children: ReactNode };

/** The keyboard shortens a sheet, and iOS does not then scroll the focused input back into view. */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // Contrary to its type, the result is null when no input is focused.
      const input = TextInput.State.currentlyFocusedInput() as TextInput | null;
      if (input && contentRef.current) {
        input.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: top - INPUT_TOP_MARGIN }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
