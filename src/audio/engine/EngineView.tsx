import { useEffect, useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { pageBridge } from './appEngine';
import { pageSettings } from './pageSettings';

/** The WebView hands a URL that is not on this list to the system's browser, so all are let through to be refused. */
const EVERY_ORIGIN = ['*'];

/** The hidden page in which the engine's worker runs. Mount it once; it loads with the first engine call. */
export function EngineView(): ReactElement | null {
  const life = useSyncExternalStore(pageBridge.subscribe, pageBridge.currentLife);
  const settings = useMemo(() => life && pageSettings(), [life]);
  // The page goes with this view, as when a screen crashes. A life that outlived it could never load again.
  useEffect(() => () => pageBridge.currentLife()?.onGone(), []);
  if (!life) return null;
  return (
    <View style={styles.hidden} aria-hidden>
      {/* Android cannot use a WebView again once its process is gone, so each life has a new one. */}
      <WebView
        key={life.id}
        ref={(view) => life.attach((script) => view?.injectJavaScript(script))}
        {...settings}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={({ url }) => life.mayLoad(url)}
        onMessage={({ nativeEvent }) => life.onMessage(nativeEvent.data)}
        onContentProcessDidTerminate={life.onGone}
        onRenderProcessGone={life.onGone}
        onError={life.onGone}
        setSupportMultipleWindows={false}
        domStorageEnabled={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A view with no size, or with `display: none`, can stall its page.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0.01, overflow: 'hidden', pointerEvents: 'none' },
});
