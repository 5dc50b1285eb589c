import { averageSpectrum } from './averageSpectrum';
import { detectContent } from './content';
import type { Heard, HeardWithNoise } from './detector';
import { noiseFloorDbfs, passageSeries, shortTermSeries } from './level/levels';
import { noiseDetector } from './noise/noiseDetector';
import { SignalPass } from './signalPass';
import { toneDetector } from './tone/toneDetector';
import { ToneLog } from './tone/toneLog';
import { voiceDetector } from './voice/voiceDetector';
import { WaveformLog } from './waveformLog';
import { loudnessRangeLu } from '../dsp/loudnessScale';
import { issuesFrom } from '../faults/table';
import {
  ANALYSIS_VERSION,
  issueKey,
  type Content,
  type Detail,
  type TrackProfile,
  type TrackReport,
} from '../model/analysis';
import type { SourceInfo } from '../model/source';
import type { Block } from '../ports';

/** What is measured on the thread that takes the spectrum. */
export type Summary = Pick<Heard, 'loudness' | 'texture'>;

/** Loudness is defined on blocks of this length. */
const LOUDNESS_BLOCK_MS = 400;

function detailOf({ source, content, loudness, levels, total, tone, bass }: Heard): Omit<Detail, 'traits'> {
  const { sampleRate, channels, frames } = source;
  const stepMs = (1000 * loudness.stepFrames) / sampleRate;
  const audibleShare = levels.sound ? (levels.sound.end - levels.sound.start) / frames : 1;
  const { leftSum, rightSum } = total;
  return {
    loudnessRangeLu: loudnessRangeLu(loudness.stepPowers),
    shortTermLufs: shortTermSeries(loudness.stepPowers, stepMs),
    passageLufs: passageSeries(loudness.stepPowers, stepMs),
    spectrum: averageSpectrum(tone, bass, sampleRate, channels, audibleShare),
    noiseFloorDbfs: noiseFloorDbfs(levels.steps, channels, content),
    dcOffset: (Math.abs(leftSum) > Math.abs(rightSum) ? leftSum : rightSum) / Math.max(1, frames),
  };
}

/** The whole analysis in one pass, given the track's spectrum and loudness. Blocks may have any size; `finish` can be called once. */
export class Analyzer {
  private readonly signal: SignalPass;
  private readonly toneLog: ToneLog;
  private readonly waveform = new WaveformLog();
  private readonly noise: ReturnType<typeof noiseDetector>;
  private readonly voice: ReturnType<typeof voiceDetector>;
  private readonly tone: ReturnType<typeof toneDetector>;

  /** For a result, `before` is its source, each of whose issues is then measured again. */
  constructor(source: SourceInfo, before?: TrackProfile) {
    const signal = new SignalPass(source, before);
    this.signal = signal;
    this.toneLog = new ToneLog(source.sampleRate);
    signal.feed({ addSlice: ({ peak }) => this.waveform.add(peak) });
    this.noise = signal.feed(noiseDetector(signal.setup));
    this.voice = signal.feed(voiceDetector(signal.setup));
    this.tone = signal.feed(toneDetector(signal.setup));
  }

  push(block: Block): void {
    this.signal.push(block);
  }

  /** Takes one frame of the track's `toneSpectrum`. */
  addFrame(powers: Float32Array): void {
    this.toneLog.add(powers);
    this.noise.addFrame?.(powers);
    this.voice.addFrame?.(powers);
  }

  /** `chosen` overrides the detected content. */
  finish({ loudness, texture }: Summary, chosen?: Content): TrackReport {
    const { slicer, before } = this.signal.setup;
    const gathered = this.signal.finish(loudness);
    const { source } = gathered;
    const { content, isGuess } = chosen
      ? { content: chosen, isGuess: false }
      : detectContent({ ...gathered, tone: this.toneLog });
    const heard: Heard = { ...gathered, content, tone: this.toneLog, texture };

    const signal = this.signal.detect(heard);
    const noise = this.noise.finish(heard);
    const withNoise: HeardWithNoise = { ...heard, noise: noise.traits, channelMixes: signal.traits.channelMixes };
    const voice = this.voice.finish(withNoise);
    const tone = this.tone.finish(withNoise);
    const families = [signal, noise, voice, tone];
    const remeasured = (before?.issues ?? []).flatMap((issue) =>
      families.flatMap(({ remeasure }) => remeasure(issue) ?? []).map((excess) => [issueKey(issue), excess] as const),
    );
    const guesses: TrackReport['guesses'] = [];
    if (isGuess) guesses.push('content');
    if (source.durationMs < LOUDNESS_BLOCK_MS) guesses.push('loudness');
    return {
      version: ANALYSIS_VERSION,
      source,
      content,
      guesses,
      analysis: { ...signal.readings, ...tone.readings },
      detail: { ...detailOf(heard), traits: { ...signal.traits, ...noise.traits, ...voice.traits, ...tone.traits } },
      issues: issuesFrom(
        families.flatMap(({ detections }) => detections),
        content,
        source.durationMs,
      ),
      remeasured: Object.fromEntries(remeasured),
      waveform: this.waveform.finish((1000 * slicer.sliceFrames) / source.sampleRate, gathered.total.peak),
    };
  }
}
