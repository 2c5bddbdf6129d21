import type { Appearance } from '@inventory/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppThemeProvider } from '../theme';
import { ToastHost } from './feedback/ToastHost';
import { createSheetScheduler, SheetSchedulerContext } from './sheets/sheetScheduler';

type UiProviderProps = { appearance: Appearance; children: ReactNode };

/**
 * Provides everything that the components need: gestures, the keyboard, the theme, sheets and
 * toasts. Paper's provider adds the safe area insets, unless an ancestor already has.
 */
export function UiProvider({ appearance, children }: UiProviderProps): ReactElement {
  const [sheetScheduler] = useState(createSheetScheduler);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider appearance={appearance}>
          <SheetSchedulerContext value={sheetScheduler}>{children}</SheetSchedulerContext>
          <ToastHost />
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
