import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenStatusBar } from '../../components';
import { useAppTheme } from '../../theme';

/** Covers its parent with a screen that is dark in both themes. */
export function PhotoBackdrop({ children }: { children: ReactNode }): ReactElement {
  const backgroundColor = useAppTheme().colors.photoBackdrop;
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor, paddingTop: top, paddingBottom: bottom }]}
    >
      <ScreenStatusBar style="light" />
      {children}
    </View>
  );
}
