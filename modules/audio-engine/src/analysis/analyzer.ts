import { BassLog } from './bassLog';
import { loudnessRangeLu } from '../dsp/loudnessScale';
import type { Analysis, Content, TrackReport } from '../model/analysis';
import { CONTROLS } from '../model/controls';
import type { SourceInfo } from '../model/source';
import type { Block } from '../ports';
import { averageSpectrum } from './averageSpectrum';
import { readBass, withoutBass } from './bass';
import { ClipLog } from './clipping/clipLog';
import { clippingFindings } from './clipping/clippingDetector';
import { detectContent } from './content';
import { clamp, finiteOrNull, gainToDb, powerToDb } from '../dsp/level';
import { LoudnessMeter } from '../dsp/loudness';
import { issuesFrom } from './issues/finding';
import { levelFindings } from './level/levelDetector';
import { LevelLog, pooled, SLICES_PER_STEP, type Step } from './level/levelLog';
import { levelSpreadLu, noiseFloorDbfs, passageSeries, shortTermSeries } from './level/levels';
import { Slicer } from './slicer';
import { stereoFindings } from './stereo/stereoDetector';
import { stereoImageOf, type StereoImage } from './stereo/stereoImage';
import { tonePassages } from './tone/passages';
import { readTone, type ToneReadings } from './tone/readTone';
import { toneFindings } from './tone/toneDetector';
import { ToneLog } from './tone/toneLog';
import { WaveformLog } from './waveformLog';

const NORMAL_LOW_MID_RATIO = 0.25;
const LOW_MID_RATIO_PER_DB = 0.025;
/** A side this far under the middle is rounding, not width. */
const IDENTICAL_SIDE_DB = -55;

/** The whole analysis in one pass. Blocks may have any size; `finish` can be called once. */
export class Analyzer {
  private readonly slicer: Slicer;
  private readonly loudness: LoudnessMeter;
  private readonly levels: LevelLog;
  private readonly clips: ClipLog;
  private readonly tone: ToneLog;
  private readonly bass: BassLog;
  private readonly waveform = new WaveformLog();

  constructor(private readonly source: SourceInfo) {
    const { sampleRate, channels } = source;
    this.slicer = new Slicer(
      sampleRate,
      channels,
      () => this.addSlice(this.slicer),
      (lows) => this.bass.spectrum.push(lows),
    );
    this.loudness = new LoudnessMeter(sampleRate, channels);
    this.levels = new LevelLog(sampleRate, channels);
    this.clips = new ClipLog(sampleRate, channels);
    this.tone = new ToneLog(sampleRate, channels);
    this.bass = new BassLog(this.slicer.lowRate, channels);
  }

  push(block: Block): void {
    this.loudness.push(block);
    this.tone.spectrum.push(block);
    this.slicer.push(block);
  }

  /** `chosen` overrides the detected content. */
  finish(chosen?: Content): TrackReport {
    const { slicer, loudness, levels, tone } = this;
    slicer.finish();
    tone.spectrum.finish();
    this.bass.spectrum.finish();
    const { sampleRate, channels } = this.source;
    const frames = slicer.startFrame;
    const source = { ...this.source, frames, durationMs: Math.round(this.ms(frames)) };
    const { durationMs } = source;

    const total = pooled(levels.steps);
    const image = stereoImageOf(total);
    const stereo = channels === 2 && total.peak > 0 ? image : null;
    const content = chosen ?? detectContent(tone, stereo);
    const readings = readTone(tone, content, sampleRate);
    const passages = tonePassages(tone, content);
    const { monoLossDb, ...bassTraits } = readBass(this.bass, image.power, content);
    const upper = stereoImageOf(withoutBass(total, this.bass, bassTraits.bassOutOfPhaseHz));
    const analysis = this.analysisOf(total, stereo, readings);
    const noiseFloor = noiseFloorDbfs(levels.steps, channels, content);

    const stepMs = this.ms(slicer.sliceFrames * SLICES_PER_STEP);
    const findings = [
      ...clippingFindings(this.clips, source, total.peak),
      ...levelFindings({ analysis, steps: levels.steps, stepMs, durationMs, noiseFloorDbfs: noiseFloor }),
      ...(analysis.integratedLufs === null ? [] : toneFindings(readings, passages, content)),
      ...(analysis.integratedLufs !== null && stereo
        ? stereoFindings(levels.steps, stepMs, { ...bassTraits, monoLossDb }, upper)
        : []),
    ];
    const audibleShare = levels.sound ? (levels.sound.end - levels.sound.start) / frames : 1;
    return {
      source,
      content,
      analysis,
      detail: {
        loudnessRangeLu: loudnessRangeLu(loudness.stepPowers),
        shortTermLufs: shortTermSeries(loudness.stepPowers, this.ms(loudness.stepFrames)),
        passageLufs: passageSeries(loudness.stepPowers, this.ms(loudness.stepFrames)),
        spectrum: averageSpectrum(tone, this.bass, sampleRate, channels, audibleShare),
        noiseFloorDbfs: noiseFloor,
        dcOffset:
          (Math.abs(total.leftSum) > Math.abs(total.rightSum) ? total.leftSum : total.rightSum) / Math.max(1, frames),
        traits: {
          ...bassTraits,
          mud: readings.mud.band,
          harshness: harshest(readings).band,
          sibilance: readings.sibilance.band,
          levelSpreadLu: levelSpreadLu(loudness.stepPowers, analysis.integratedLufs),
          sideToMidDb: stereo && stereo.sideToMidDb > IDENTICAL_SIDE_DB ? upper.sideToMidDb : null,
        },
      },
      issues: issuesFrom(findings, durationMs),
      passageRises: passages.map(({ fault, startMs, endMs, excessDb }) => ({
        kind: fault,
        startMs,
        endMs,
        excess: excessDb,
      })),
      waveform: this.waveform.finish(this.ms(slicer.sliceFrames), total.peak),
    };
  }

  private addSlice(slice: Slicer): void {
    this.levels.add(slice);
    this.clips.add(slice);
    this.waveform.add(slice.peak);
  }

  private ms(frames: number): number {
    return (1000 * frames) / this.source.sampleRate;
  }

  private analysisOf(total: Step, stereo: StereoImage | null, readings: ToneReadings): Analysis {
    const { channels } = this.source;
    const { sound } = this.levels;
    const peakDb = gainToDb(total.peak);
    const meanSquare = (total.leftEnergy + total.rightEnergy) / (channels * total.frames);
    return {
      integratedLufs: this.loudness.integratedLufs(),
      truePeakDbtp: finiteOrNull(gainToDb(this.levels.finish())),
      samplePeakDbfs: finiteOrNull(peakDb),
      headroomDb: finiteOrNull(0 - peakDb),
      crestDb: finiteOrNull(Math.max(0, peakDb - powerToDb(meanSquare))),
      correlation: total.peak === 0 ? null : (stereo?.correlation ?? 1),
      lowMidEnergyRatio: clamp(NORMAL_LOW_MID_RATIO + LOW_MID_RATIO_PER_DB * readings.mud.excessDb, 0, 1),
      harshnessIndex: clamp(harshest(readings).excessDb / CONTROLS.harshCutDb.max, 0, 1),
      sibilanceIndex: clamp(readings.sibilance.excessDb / CONTROLS.deEssDb.max, 0, 1),
      clippedSamples: this.clips.meter.clippedSamples,
      silenceLeadMs: Math.round(this.ms(sound?.start ?? total.frames)),
      silenceTailMs: Math.round(this.ms(total.frames - (sound?.end ?? 0))),
    };
  }
}

/** One control serves both kinds of harshness, so it goes to the one nearer to, or further past, its limit. */
function harshest({ presence, brittle }: ToneReadings): ToneReadings['presence'] {
  return brittle.excessDb > Math.max(presence.excessDb, -3) ? brittle : presence;
}
