import type { Appearance } from '@inventory/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Toaster } from 'sonner-native';
import { AppThemeProvider } from '../theme';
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
          <Toaster position="top-center" visibleToasts={1} />
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
