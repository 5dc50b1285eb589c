import { Analyzer, type Summary } from './analyzer';
import { TextureLog } from './tone/texture';
import { toneSpectrum } from './tone/toneLog';
import { LoudnessMeter } from '../dsp/loudness';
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

export const ANALYSIS_METERS: MeterPair<AnalysisSetup, TrackReport, Summary> = {
  first({ source: { sampleRate, channels } }, emit) {
    const [texture, loudness] = [new TextureLog(), new LoudnessMeter(sampleRate, channels)];
    const spectrum = toneSpectrum(sampleRate, channels, (powers, flatness) => {
      emit(powers);
      texture.add(powers, flatness);
    });
    return {
      push(block) {
        spectrum.push(block);
        loudness.push(block);
      },
      finish() {
        spectrum.finish();
        return { loudness: loudness.finish(), texture: texture.finish() };
      },
    };
  },
  second({ source, content, before }) {
    const analyzer = new Analyzer(source, before);
    return {
      take: (powers) => analyzer.addFrame(powers),
      push: (block) => analyzer.push(block),
      finish: (summary) => analyzer.finish(summary, content),
    };
  },
};
