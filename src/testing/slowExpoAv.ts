// expo-av as a phone runs it: calls and answers take time, seeks take longer, status comes late, and a player that
// the system paused still wants to play, so that any command at all starts it again.

interface Change {
  shouldPlay?: boolean;
  positionMillis?: number;
  seekMillisToleranceBefore?: number;
  seekMillisToleranceAfter?: number;
  volume?: number;
  rate?: number;
}

const CALL_MS = 3;
const LOAD_MS = 120;
const INEXACT_SEEK_MS = 250;

const USUAL = { durationMs: 30_000, answerMs: 3, statusMs: 150, refusesToPlay: false, bufferMs: 0, modesSet: 0 };
export const phone = {
  ...USUAL,
  sounds: [] as Sound[],
  unloadable: new Set<string>(),
  seekMs: {} as Record<string, number>,
  /** Of the files that are shorter than the track. */
  lengthsMs: {} as Record<string, number>,
  reset() {
    Object.assign(phone, USUAL, { sounds: [], unloadable: new Set(), seekMs: {}, lengthsMs: {} });
  },
  sound: (uri: string) => phone.sounds.find((sound) => sound.uri === uri)!,
  audible: () => phone.sounds.filter((sound) => sound.moving && sound.volume > 0),
};

const after = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

class Sound {
  uri = '';
  volume = 1;
  rate = 1;
  moving = false;
  /** How fast its clock runs against the true one. */
  speed = 1;
  seeks = 0;
  private anchor = { positionMs: 0, at: 0 };
  private wantsToPlay = false;
  private seeking = false;
  private failed = false;
  private endTimer?: ReturnType<typeof setTimeout>;
  private listener: (status: unknown) => void = () => {};

  get lengthMs() {
    return phone.lengthsMs[this.uri] ?? phone.durationMs;
  }

  get positionMs() {
    const played = this.moving ? (Date.now() - this.anchor.at) * this.rate * this.speed : 0;
    return Math.min(this.lengthMs, this.anchor.positionMs + played);
  }

  /** A call, or unplugged headphones. */
  interrupt() {
    this.move(false);
  }

  endInterruption() {
    this.move(this.wantsToPlay);
  }

  /** Android drops a failed player without an event. */
  fail() {
    this.moving = false;
    this.failed = true;
    clearTimeout(this.endTimer);
  }

  setOnPlaybackStatusUpdate(listener: (status: unknown) => void) {
    this.listener = listener;
  }

  async loadAsync({ uri }: { uri: string }, { volume = 1 }: Change) {
    await after(LOAD_MS);
    if (phone.unloadable.has(uri)) throw new Error('The asset is not playable.');
    Object.assign(this, { uri, volume });
    phone.sounds.push(this);
  }

  async unloadAsync() {
    await after(CALL_MS);
    phone.sounds = phone.sounds.filter((sound) => sound !== this);
    this.fail();
  }

  async getStatusAsync() {
    await this.arrive();
    const status = this.status();
    await after(phone.answerMs);
    return status;
  }

  async setStatusAsync(change: Change) {
    const { volume = 0, positionMillis } = change;
    if (!(volume >= 0 && volume <= 1)) throw new RangeError('Volume value must be between 0.0 and 1.0');
    await this.arrive();
    this.move(this.moving);
    this.volume = change.volume ?? this.volume;
    if (change.rate !== undefined) this.changeRate(change.rate);
    this.wantsToPlay = change.shouldPlay ?? this.wantsToPlay;
    if (this.wantsToPlay && phone.refusesToPlay) throw new Error('Audio focus could not be acquired.');
    if (positionMillis !== undefined) {
      const isExact = change.seekMillisToleranceBefore === 0 && change.seekMillisToleranceAfter === 0;
      await this.seek(positionMillis + (isExact ? 0 : INEXACT_SEEK_MS));
    }
    this.move(this.wantsToPlay && !this.seeking);
    await after(phone.answerMs);
  }

  /** Android plays out what it has buffered at the old rate. */
  private changeRate(rate: number) {
    const apply = () => {
      this.move(this.moving);
      this.rate = rate;
    };
    if (phone.bufferMs > 0) setTimeout(apply, phone.bufferMs);
    else apply();
  }

  private async arrive() {
    await after(CALL_MS);
    if (this.failed) throw new Error('Player does not exist.');
  }

  private async seek(positionMs: number) {
    const seek = ++this.seeks;
    this.seeking = true;
    this.move(false);
    await after(phone.seekMs[this.uri] ?? 60);
    if (seek !== this.seeks) throw new Error('Seeking interrupted.');
    this.seeking = false;
    this.anchor.positionMs = positionMs;
  }

  private move(moving: boolean) {
    this.anchor = { positionMs: this.positionMs, at: Date.now() };
    const changed = moving !== this.moving;
    this.moving = moving && !this.failed;
    clearTimeout(this.endTimer);
    if (this.moving) this.endTimer = setTimeout(() => this.finish(), this.lengthMs - this.positionMs);
    const status = this.status();
    if (changed) setTimeout(() => this.listener(status), phone.statusMs);
  }

  private finish() {
    this.wantsToPlay = false;
    this.move(false);
  }

  private status() {
    const { moving: isPlaying, seeking: isBuffering } = this;
    const positionMillis = Math.round(this.positionMs);
    return { isLoaded: true, isPlaying, isBuffering, positionMillis, durationMillis: this.lengthMs };
  }
}

/** On Android, setting the mode also sets the phone's own mode and speaker. */
export const Audio = { Sound, setAudioModeAsync: async () => void phone.modesSet++ };
export const InterruptionModeIOS = { DoNotMix: 1 };
export const InterruptionModeAndroid = { DoNotMix: 1 };
