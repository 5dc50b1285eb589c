import { BassLog } from './bassLog';
import { clippingDetector } from './clipping/clippingDetector';
import type { ClippingTraits } from './clipping/schema';
import type { Detected, DetectorSetup, Gathered, Listener } from './detector';
import { levelDetector } from './level/levelDetector';
import { LevelLog, pooled, SLICES_PER_STEP } from './level/levelLog';
import { Slicer } from './slicer';
import type { StereoTraits } from './stereo/schema';
import { stereoDetector } from './stereo/stereoDetector';
import { stereoImageOf } from './stereo/stereoImage';
import type { Loudness } from '../dsp/loudness';
import type { Analysis, TrackProfile } from '../model/analysis';
import type { SourceInfo } from '../model/source';
import type { Block } from '../ports';

type SignalReading = Exclude<keyof Analysis, 'lowMidEnergyRatio' | 'harshnessIndex' | 'sibilanceIndex'>;

/** Level, clipping and stereo: the part of analysis that needs no full spectrum, which verification runs alone. */
export class SignalPass {
  readonly setup: DetectorSetup;
  private readonly listeners: Listener[] = [];
  private readonly levels: LevelLog;
  private readonly bass: BassLog;
  private readonly level: ReturnType<typeof levelDetector>;
  private readonly clipping: ReturnType<typeof clippingDetector>;
  private readonly stereo: ReturnType<typeof stereoDetector>;

  constructor(source: SourceInfo, before?: TrackProfile) {
    const { sampleRate, channels } = source;
    const slicer = new Slicer(
      sampleRate,
      channels,
      () => this.addSlice(),
      (lows) => this.pushLows(lows),
    );
    this.setup = { source, slicer, before };
    this.levels = new LevelLog(sampleRate, channels);
    this.bass = new BassLog(slicer.lowRate, channels);
    this.level = this.feed(levelDetector(this.setup));
    this.clipping = this.feed(clippingDetector(this.setup));
    this.stereo = this.feed(stereoDetector(this.setup));
  }

  /** Passes the audio on to `listener` too. */
  feed<Fed extends Listener>(listener: Fed): Fed {
    this.listeners.push(listener);
    return listener;
  }

  push(block: Block): void {
    for (const listener of this.listeners) listener.push?.(block);
    this.setup.slicer.push(block);
  }

  /** Ends the audio. It can be called once. */
  finish(loudness: Loudness): Omit<Gathered, 'content'> {
    const { levels, bass } = this;
    const { source, slicer } = this.setup;
    slicer.finish();
    bass.spectrum.finish();
    const frames = slicer.startFrame;
    const total = pooled(levels.steps);
    return {
      source: { ...source, frames, durationMs: Math.round((1000 * frames) / source.sampleRate) },
      loudness,
      integratedLufs: loudness.integratedLufs,
      levels,
      stepMs: (1000 * slicer.sliceFrames * SLICES_PER_STEP) / source.sampleRate,
      total,
      stereo: source.channels === 2 && total.peak > 0 ? stereoImageOf(total) : null,
      bass,
    };
  }

  detect(gathered: Gathered): Detected<ClippingTraits & StereoTraits, SignalReading> {
    const level = this.level.finish(gathered);
    const clipping = this.clipping.finish(gathered);
    const stereo = this.stereo.finish(gathered);
    return {
      traits: { ...clipping.traits, ...stereo.traits },
      readings: { ...level.readings, ...clipping.readings, ...stereo.readings },
      detections: [...level.detections, ...clipping.detections, ...stereo.detections],
      remeasure: (issue) => level.remeasure(issue) ?? clipping.remeasure(issue) ?? stereo.remeasure(issue),
    };
  }

  private addSlice(): void {
    const { slicer } = this.setup;
    this.levels.add(slicer);
    for (const listener of this.listeners) listener.addSlice?.(slicer);
  }

  private pushLows(lows: Block): void {
    this.bass.spectrum.push(lows);
    for (const listener of this.listeners) listener.pushLows?.(lows);
  }
}
