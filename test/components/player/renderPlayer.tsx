import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { PlayerLayer } from '@/components/player/PlayerLayer';
import { lightTheme } from '@/constants/paperTheme';
import { ServicesContext } from '@/contexts/ServicesContext';
import { StoresContext } from '@/contexts/StoresContext';
import type { Preferences } from '@/lib/settings/preferences';
import type { FakeServicesOptions } from '@/test/fakes/services';
import { createPlayback, FIRST_VIDEO, QUEUE } from '@/test/stores/player/support';
import { runAndSettle } from '@/test/support/renderApp';

export const PORTRAIT = { width: 400, height: 800 };
export const LANDSCAPE = { width: 800, height: 400 };

interface RenderPlayerOptions extends FakeServicesOptions {
  preferences?: Partial<Preferences>;
  windowSize?: typeof PORTRAIT;
  children?: ReactNode;
}

export function setWindowSize(size: typeof PORTRAIT) {
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
}

/** The player without the library around it, playing the first of three 10-minute videos. */
export async function renderPlayer({
  preferences,
  windowSize = PORTRAIT,
  children,
  ...options
}: RenderPlayerOptions = {}) {
  const context = await createPlayback(preferences, options);
  setWindowSize(windowSize);
  render(
    <GestureHandlerRootView>
      <ServicesContext value={context.services}>
        <StoresContext value={context.stores}>
          <NavigationContainer>
            <PaperProvider theme={lightTheme}>
              {children}
              <PlayerLayer hasTabBar />
            </PaperProvider>
          </NavigationContainer>
        </StoresContext>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await runAndSettle(() => context.playback.open(FIRST_VIDEO, QUEUE));
  return context;
}
