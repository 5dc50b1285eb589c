import { act, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { appEngine } from './appEngine';
import { EngineView } from './EngineView';
import { PAGE_URL } from './pageSettings';

const mockPosted: string[] = [];

jest.unmock('./appEngine');
jest.unmock('./EngineView');
jest.mock('audio-engine/generated/enginePage', () => ({ enginePage: '<!doctype html>' }));
jest.mock('@/src/storage/files/pageStore', () => ({ createPageStore: () => ({ abandon: async () => {} }) }));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return {
    WebView: function WebView({ ref }) {
      useImperativeHandle(ref, () => ({
        injectJavaScript: (script) => Function('receiveFrame', script)(({ head }) => mockPosted.push(head)),
      }));
      return null;
    },
  };
});

const page = () => screen.UNSAFE_getByType(WebView).props;
const say = (message) => act(async () => page().onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
const runs = () => mockPosted.map((text) => JSON.parse(text)).filter(({ m }) => m === 'run');

test('the page loads on first use, refuses navigation, and is replaced when the system kills it', async () => {
  render(<EngineView />);
  expect(screen.UNSAFE_queryByType(WebView)).toBeNull();
  let probing;
  await act(async () => void (probing = appEngine.probe('data/a', {})));
  expect(page().onShouldStartLoadWithRequest({ url: PAGE_URL })).toBe(true);
  expect(page().onShouldStartLoadWithRequest({ url: 'https://example.test/' })).toBe(false);

  for (const death of ['onContentProcessDidTerminate', 'onRenderProcessGone']) {
    await say({ t: 'q', m: 'ready', a: [] });
    expect(page().onShouldStartLoadWithRequest({ url: PAGE_URL })).toBe(false);
    await act(async () => page()[death]());
  }
  await say({ t: 'q', m: 'ready', a: [] });
  expect(runs()).toHaveLength(3);
  await say({ t: 's', i: runs()[2].i, r: { format: 'wav' } });
  await expect(probing).resolves.toEqual({ format: 'wav' });
});

test('after "Try again" on the crash screen, the next job has a page that iOS may load', async () => {
  const crashed = render(<EngineView />);
  await act(async () => void appEngine.probe('data/a', {}));
  if (page().onShouldStartLoadWithRequest({ url: PAGE_URL })) await say({ t: 'q', m: 'ready', a: [] });
  await say({ t: 's', i: runs().at(-1).i, r: {} });
  await act(async () => crashed.unmount());

  render(<EngineView />);
  let probing;
  await act(async () => void (probing = appEngine.probe('data/b', {})));
  expect(page().onShouldStartLoadWithRequest({ url: PAGE_URL })).toBe(true);
  await say({ t: 'q', m: 'ready', a: [] });
  await say({ t: 's', i: runs().at(-1).i, r: { format: 'mp3' } });
  await expect(probing).resolves.toEqual({ format: 'mp3' });
});
