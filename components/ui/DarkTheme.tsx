import type { ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { darkTheme } from '@/constants/paperTheme';

/** For the player and the editor, which are dark whatever the system theme. Sheets and dialogs inherit it. */
export function DarkTheme({ children }: { children: ReactNode }): ReactNode {
  return <ThemeProvider theme={darkTheme}>{children}</ThemeProvider>;
}
