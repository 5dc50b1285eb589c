import { SignalPass } from '../analysis/signalPass';
import { LoudnessMeter, type Loudness } from '../dsp/loudness';
import { issuesFrom } from '../faults/table';
import type { MeterPair } from '../metering/meter';
import type { Content, Issue } from '../model/analysis';
import type { SourceInfo } from '../model/source';

interface SignalReport {
  analysis: ReturnType<SignalPass['detect']>['readings'];
  issues: Issue[];
}

export const SIGNAL_METERS: MeterPair<{ source: SourceInfo; content: Content }, SignalReport, Loudness> = {
  first: ({ source }) => new LoudnessMeter(source.sampleRate, source.channels),
  second({ source, content }) {
    const pass = new SignalPass(source);
    return {
      push: (block) => pass.push(block),
      finish(loudness) {
        const { readings, detections } = pass.detect({ ...pass.finish(loudness), content });
        return { analysis: readings, issues: issuesFrom(detections, content, source.durationMs) };
      },
    };
  },
};
