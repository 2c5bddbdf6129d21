import type { Appearance } from '@inventory/core';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { AppThemeContext, DARK_THEME, LIGHT_THEME } from './appTheme';
import { renderPaperIcon } from './paperIcons';
import { createPaperTheme } from './paperTheme';

const PAPER_SETTINGS = { icon: renderPaperIcon };

type AppThemeProviderProps = { appearance: Appearance; children: ReactNode };

export function AppThemeProvider({ appearance, children }: AppThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <AppThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </AppThemeContext>
  );
}
