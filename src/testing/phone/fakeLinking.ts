// The native side of links, after expo-linking's modules, RCTLinkingManager.mm and IntentModule.kt.
import { DeviceEventEmitter, Platform } from 'react-native';

/** The first link, which Android keeps in its activity's intent. */
let launchLink: string | null = null;
/** expo-linking keeps the latest link for as long as the process lives. */
let latestLink: string | null = null;
let answerMs = 0;

export const linkSystem = {
  /** The addresses that other apps were opened with. */
  opened: [] as string[],
  /** A busy phone answers `getInitialURL` late. */
  launch(link: string | null, { lateMs = 0 } = {}) {
    [launchLink, answerMs] = [link, lateMs];
    // Only Android starts the app again in a process that still lives.
    if (link || Platform.OS === 'ios') latestLink = link;
  },
  deliver(url: string) {
    latestLink = url;
    DeviceEventEmitter.emit('url', { url });
  },
};

export const expoLinking = { getLinkingURL: () => latestLink };

export const reactNativeLinking = {
  // Under the scene life cycle, iOS puts no link in the launch options.
  getInitialURL: () =>
    new Promise((answer) => setTimeout(answer, answerMs, Platform.OS === 'android' ? launchLink : null)),
  addEventListener: (name, listener) => DeviceEventEmitter.addListener(name, listener),
  async openURL(url: string) {
    if (!url.startsWith('caller:')) throw new Error(`Unable to open URL: ${url}`);
    linkSystem.opened.push(url);
    return true;
  },
};
