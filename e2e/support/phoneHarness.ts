// The phone path on Linux: the app's real bridge code in Node, and the real engine page in a browser.
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { PageLife } from '@/src/audio/engine/pageBridge';
import type { PageSettings } from '@/src/audio/engine/pageSettings';
import type { PhoneOs } from '@/src/testing/phone/fakeDisk';
import { loadPhoneApp } from '@/src/testing/phone/loadPhoneApp';

/** A stand-in for react-native-webview: scripts in, strings out. */
export interface PageView {
  injectJavaScript(script: string): void;
  /** The ids of the processes that run pages. The largest holds this one and its workers. */
  processes(): string[];
  close(): Promise<void>;
}

export type OpenView = (settings: PageSettings, onMessage: (text: string) => void) => Promise<PageView>;

/** The ids of the processes below `root` whose command holds `mark`. */
export function processesBelow(root: number, mark: string): string[] {
  const rows = execFileSync('ps', ['-eww', '-o', 'pid=,ppid=,args='], { encoding: 'utf8' })
    .split('\n')
    .map((line) => line.trim().split(/\s+/));
  const below = (parent: string): string[][] =>
    rows.filter((row) => row[1] === parent).flatMap((row) => [row, ...below(row[0])]);
  return below(String(root))
    .filter((row) => row.join(' ').includes(mark))
    .map(([id]) => id);
}

export interface PhoneOptions {
  os?: PhoneOs;
  /** Holds the strings of both directions together, base64 included, to this speed. */
  mbPerSecond?: number;
}

/** Delivers in order, each message when a wire of this speed would have carried it. */
function wire(mbPerSecond = Infinity): (text: string, deliver: () => void) => void {
  let freeAt = 0;
  let queue = Promise.resolve();
  return (text, deliver) => {
    const due = (freeAt = Math.max(freeAt, performance.now()) + text.length / (mbPerSecond * 1000));
    queue = queue.then(async () => {
      if (due - performance.now() >= 1) await sleep(due - performance.now());
      deliver();
    });
  };
}

/** Does what EngineView does: keeps one view open for each life of the page. */
export function startPhone(openView: OpenView, { os = 'ios', mbPerSecond }: PhoneOptions = {}) {
  const app = loadPhoneApp(os);
  const carry = wire(mbPerSecond);
  const views: Promise<PageView>[] = [];

  function show(life: PageLife | null): void {
    void views.at(-1)?.then((view) => view.close());
    if (!life) return;
    const opening = openView(app.pageSettings(), (text) => carry(text, () => life.onMessage(text)));
    views.push(opening);
    life.attach((script) => carry(script, () => void opening.then((view) => view.injectJavaScript(script))));
  }
  app.pageBridge.subscribe(() => show(app.pageBridge.currentLife()));

  /** Where an app path lies on this machine. */
  const diskPath = (path: string): string => app.disk.pathOf(app.uriOf(path));

  return {
    ...app,
    diskPath,
    pagesOpened: (): number => views.length,
    pageProcesses: async (): Promise<string[]> => (await views.at(-1)!).processes(),
    put(file: string, path: string): void {
      mkdirSync(dirname(diskPath(path)), { recursive: true });
      copyFileSync(file, diskPath(path));
    },
    /** As the system does: the page dies first, and the app hears of it afterwards. */
    async killPage(): Promise<void> {
      const life = app.pageBridge.currentLife();
      await (await views.at(-1))?.close();
      life?.onGone();
    },
    async close(): Promise<void> {
      await Promise.all(views.map(async (view) => (await view).close()));
      app.disk.erase();
    },
  };
}

export type Phone = ReturnType<typeof startPhone>;
