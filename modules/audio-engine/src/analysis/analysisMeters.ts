import { Analyzer } from './analyzer';
import { toneSpectrum } from './tone/toneLog';
import { LoudnessMeter, type Loudness } from '../dsp/loudness';
import type { MeterPair } from '../metering/meter';
import type { Content, TrackProfile, TrackReport } from '../model/analysis';
import type { SourceInfo } from '../model/source';

interface AnalysisSetup {
  source: SourceInfo;
  /** Detected where absent. */
  content?: Content;
  /** For a result, its source. */
  before?: TrackProfile;
}

export const ANALYSIS_METERS: MeterPair<AnalysisSetup, TrackReport, Loudness> = {
  first({ source: { sampleRate, channels } }, emit) {
    const [spectrum, loudness] = [toneSpectrum(sampleRate, channels, emit), new LoudnessMeter(sampleRate, channels)];
    return {
      push(block) {
        spectrum.push(block);
        loudness.push(block);
      },
      finish() {
        spectrum.finish();
        return loudness.finish();
      },
    };
  },
  second({ source, content, before }) {
    const analyzer = new Analyzer(source, before);
    return {
      take: (powers) => analyzer.addFrame(powers),
      push: (block) => analyzer.push(block),
      finish: (loudness) => analyzer.finish(loudness, content),
    };
  },
};
