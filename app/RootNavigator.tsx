import { useSelector } from '@legendapp/state/react';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { VideoActionsProvider } from '@/components/library/VideoActionsProvider';
import { PlayerLayer } from '@/components/player/PlayerLayer';
import { ModalHost } from '@/components/ui/ModalHost';
import { NotificationBar } from '@/components/ui/NotificationBar';
import { TAB_BAR_HEIGHT } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import { useMiniPlayerInset } from '@/hooks/useMiniPlayerInset';

import { EditorScreen } from './EditorScreen';
import { FolderScreen } from './FolderScreen';
import { HomeScreen } from './HomeScreen';
import { LicensesScreen } from './LicensesScreen';
import { ProjectsScreen } from './ProjectsScreen';
import type { RootStackParamList } from './routes';
import { SearchScreen } from './SearchScreen';
import { SettingsScreen } from './SettingsScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const { display } = useServices();
  const { access, playback } = useStores();
  const isGateVisible = useSelector(() => access.isGateVisible());
  const isPlayerFull = useSelector(() => playback.presentation$.get() === 'full');
  const miniPlayerInset = useMiniPlayerInset();
  const [routeName, setRouteName] = useState('Home');
  const hasTabBar = !isGateVisible && routeName === 'Home';
  // The editor's tool bar is as high as the tab bar.
  const bottomBarHeight = hasTabBar || routeName === 'Editor' ? TAB_BAR_HEIGHT : 0;

  const { background } = theme.colors;
  const baseTheme = theme.dark ? DarkTheme : DefaultTheme;
  useEffect(() => {
    if (!isPlayerFull) display.setBackgroundColor(background);
  }, [display, background, isPlayerFull]);

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onStateChange={(state) => setRouteName(state?.routes[state.index].name ?? 'Home')}
    >
      <StatusBar style="auto" />
      <ModalHost>
        <View collapsable={false} aria-hidden={isPlayerFull} style={styles.navigator}>
          <VideoActionsProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Home" component={HomeScreen} />
              {!isGateVisible && (
                <>
                  <Stack.Screen name="Folder" component={FolderScreen} />
                  <Stack.Screen name="Search" component={SearchScreen} />
                  <Stack.Screen name="Projects" component={ProjectsScreen} />
                  <Stack.Screen name="Settings" component={SettingsScreen} />
                  <Stack.Screen name="Licenses" component={LicensesScreen} />
                </>
              )}
              {/* The swipe back would take drags of the timeline's left trim handle. */}
              <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
            </Stack.Navigator>
          </VideoActionsProvider>
        </View>
        <PlayerLayer hasTabBar={hasTabBar} />
        <NotificationBar bottomOffset={isPlayerFull ? 0 : miniPlayerInset + bottomBarHeight} />
      </ModalHost>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  navigator: { flex: 1 },
});
