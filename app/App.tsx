import { Archivo_500Medium } from '@expo-google-fonts/archivo/500Medium';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { Archivo_700Bold_Italic } from '@expo-google-fonts/archivo/700Bold_Italic';
import { Archivo_900Black } from '@expo-google-fonts/archivo/900Black';
import { Archivo_900Black_Italic } from '@expo-google-fonts/archivo/900Black_Italic';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { darkTheme, lightTheme } from '@/constants/paperTheme';
import { fonts } from '@/constants/theme';
import { ServicesContext } from '@/contexts/ServicesContext';
import { StoresContext } from '@/contexts/StoresContext';
import type { Services } from '@/services';
import type { Stores } from '@/stores';

import { RootNavigator } from './RootNavigator';
import { Startup } from './Startup';

const FONT_SOURCES = {
  [fonts.medium]: Archivo_500Medium,
  [fonts.bold]: Archivo_700Bold,
  [fonts.black]: Archivo_900Black,
  [fonts.boldItalic]: Archivo_700Bold_Italic,
  [fonts.blackItalic]: Archivo_900Black_Italic,
};

interface AppProps {
  services: Services;
  /** One set for the life of the JavaScript runtime, because Android remounts the app while playback or an export goes on. */
  stores: Stores;
}

export function App({ services, stores }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoresContext value={stores}>
            <ThemeProvider theme={theme}>
              <Startup areFontsReady={areFontsLoaded || fontError !== null}>
                <ErrorBoundary onError={stores.playback.close}>
                  <RootNavigator />
                </ErrorBoundary>
              </Startup>
            </ThemeProvider>
          </StoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
