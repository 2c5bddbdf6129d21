import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactElement } from 'react';

type ScreenStatusBarProps = { style: 'light' | 'dark' };

// Tabs and stacks keep their other screens mounted, and the last mounted StatusBar would win.
function FocusedStatusBar({ style }: ScreenStatusBarProps): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}

export function ScreenStatusBar({ style }: ScreenStatusBarProps): ReactElement {
  const isInNavigator = use(NavigationContext) !== undefined;
  return isInNavigator ? <FocusedStatusBar style={style} /> : <StatusBar style={style} />;
}
