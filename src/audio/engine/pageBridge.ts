import type { PageStore } from '@/src/storage/files/pageStore';
import { frameToScript, textToFault, textToFrame } from 'audio-engine/worker/bridgeText';
import type { WorkerListener } from 'audio-engine/worker/startWorker';
import type { HostedWorker } from 'audio-engine/worker/workerSession';

/** One life of the hidden page, for the view that shows it. */
export interface PageLife {
  id: number;
  /** Gives the bridge its way into the page. */
  attach(runScript: (script: string) => void): void;
  /** iOS asks before it shows the inline page. Every other navigation is refused. */
  mayLoad(url: string): boolean;
  onMessage(text: string): void;
  /** The system killed the page, or it did not load. */
  onGone(): void;
}

/** Characters that have crossed the bridge. Nearly all are base64, so each is a byte. */
export interface BridgeTraffic {
  toPage: number;
  fromPage: number;
}

/** The app's side of the phone bridge. It says which page should be alive, and a view makes it so. */
export class PageBridge {
  readonly traffic: BridgeTraffic = { toPage: 0, fromPage: 0 };
  losses = 0;
  private life: PageLife | null = null;
  private readonly watchers = new Set<() => void>();

  constructor(
    private readonly pageUrl: string,
    private readonly createStore: () => PageStore,
  ) {}

  readonly currentLife = (): PageLife | null => this.life;

  readonly subscribe = (watcher: () => void): (() => void) => {
    this.watchers.add(watcher);
    return () => void this.watchers.delete(watcher);
  };

  readonly launch = ({ onFrame, onFault }: WorkerListener<string>): HostedWorker<string> => {
    const { abandon, ...store } = this.createStore();
    let runScript: ((script: string) => void) | undefined;
    let hasSpoken = false;
    this.show({
      id: this.losses,
      // React would call anything that this returned, as a ref's clean-up.
      attach: (way) => void (runScript = way),
      mayLoad: (url) => url === this.pageUrl && !hasSpoken,
      onMessage: (text) => {
        hasSpoken = true;
        this.traffic.fromPage += text.length;
        const fault = textToFault(text);
        if (fault) onFault(fault);
        else onFrame(textToFrame(text));
      },
      onGone: () => onFault('stopped'),
    });
    return {
      store,
      send: (frame) => {
        const script = frameToScript(frame);
        this.traffic.toPage += script.length;
        runScript?.(script);
      },
      stop: () => {
        this.losses++;
        this.show(null);
        return abandon();
      },
    };
  };

  private show(life: PageLife | null): void {
    this.life = life;
    this.watchers.forEach((watcher) => watcher());
  }
}
