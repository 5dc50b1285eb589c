import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { startApp } from '@/src/actions/startApp';
import { EngineView } from '@/src/audio/engine/EngineView';
import { ScreenStack } from '@/src/components/common/ScreenStack';
import { startReports } from '@/src/reports/startReports';
import { store } from '@/src/state/store';
import { usePalette } from '@/src/theme/palette';
import { FONT_ASSETS } from '@/src/theme/typography';
import { messageOf } from '@/src/utils/messageOf';

import { FailureScreen } from './FailureScreen';

type Start = { state: 'starting' | 'started' } | { state: 'failed'; message: string };

void SplashScreen.preventAutoHideAsync();

export function AppRoot(): ReactElement | null {
  const palette = usePalette();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  const [start, setStart] = useState<Start>({ state: 'starting' });
  const canShow = (areFontsLoaded || fontError !== null) && start.state !== 'starting';

  useEffect(() => {
    if (start.state !== 'starting') return;
    startApp().then(
      () => {
        startReports();
        setStart({ state: 'started' });
      },
      (error: unknown) => setStart({ state: 'failed', message: messageOf(error) }),
    );
  }, [start.state]);

  useEffect(() => {
    if (canShow) SplashScreen.hide();
  }, [canShow]);

  if (!canShow) return null;
  if (start.state === 'failed') {
    return (
      <FailureScreen
        title="Your projects could not be opened"
        message={start.message}
        onRetry={() => setStart({ state: 'starting' })}
      />
    );
  }
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: palette.page }]}>
      <Provider store={store}>
        <StatusBar style="auto" />
        <EngineView />
        <ScreenStack />
      </Provider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
