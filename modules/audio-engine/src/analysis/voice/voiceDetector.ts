import { ClickLog } from './clickLog';
import { PopLog } from './popLog';
import type { VoiceTraits } from './schema';
import { readVoiceLevels, remeasureQuietVoice } from './voiceLevels';
import { sum } from '../../dsp/statistics';
import type { Detection } from '../../faults/table';
import { HEARD_CLICK_DB, HEARD_POP_DB } from '../../faults/voice';
import { grouped, highestOf, overlaps, spanOf, type Span } from '../../model/span';
import { sumOver, TONE_GRID } from '../bandGrid';
import type { Detector, HeardWithNoise } from '../detector';

const VOWEL_BANDS = TONE_GRID.within([100, 1200]);
/** Of the power of a voice and its S sounds. */
const LEAST_VOWEL_SHARE = 0.4;
const MERGE_GAP_MS = 500;
const MOST_MARKERS = 12;
const NO_VOICE = { phrases: [], phraseSpreadLu: 0, wordPeakDb: 0, pauseLufs: null, detections: [] };

function marked(kind: 'pops' | 'click', spans: readonly Span[], excessOf: (span: Span) => number): Detection[] {
  return grouped(spans, MERGE_GAP_MS, MOST_MARKERS).map((group) => ({
    kind,
    span: { startMs: Math.max(0, group[0].startMs), endMs: spanOf(group).endMs },
    excess: highestOf(group, excessOf),
    count: spans.length,
  }));
}

export const voiceDetector: Detector<VoiceTraits, never, HeardWithNoise> = ({ source, slicer, before }) => {
  const popLog = new PopLog(slicer.lowRate, source.channels);
  const clickLog = new ClickLog(source.sampleRate, slicer.sliceFrames);
  const vowelPowers: number[] = [];
  return {
    pushLows: (lows) => popLog.push(lows),
    addSlice: (slice) => clickLog.add(slice),
    addFrame: (powers) => void vowelPowers.push(sumOver(powers, VOWEL_BANDS)),
    finish: (heard) => {
      const { content, integratedLufs: lufs, tone } = heard;
      const isVowelIn = ({ startMs, endMs }: Span): boolean => {
        const [vowel, voice, ess] = [vowelPowers, tone.voicePowers, tone.essPowers].map((powers) =>
          sum(powers.slice(Math.max(0, startMs / tone.hopMs - 1), endMs / tone.hopMs)),
        );
        return vowel > LEAST_VOWEL_SHARE * (voice + ess);
      };
      popLog.finish();
      const isSpeech = content === 'speech' && lufs !== null;
      const found = { pops: isSpeech ? popLog.pops(heard, lufs) : [], clicks: clickLog.clicks(content) };
      const { detections, ...levels } = isSpeech ? readVoiceLevels(heard, lufs, isVowelIn, found.pops) : NO_VOICE;
      const traits = { ...levels, ...found };
      const popExcess = (pop: Span): number => popLog.strengthDb(pop, lufs ?? 0) - HEARD_POP_DB;
      const clickExcess = (click: Span): number => clickLog.riseDb(click) - HEARD_CLICK_DB;
      return {
        traits,
        readings: {},
        detections: [
          ...detections,
          ...marked('pops', traits.pops, popExcess),
          ...marked('click', traits.clicks, clickExcess),
        ],
        remeasure: (issue) => {
          const { phrases, pops, clicks } = before?.detail.traits ?? traits;
          const within = (spans: Span[]): Span[] => spans.filter((span) => overlaps(span, issue));
          if (issue.kind === 'pops') return highestOf(within(pops), popExcess);
          if (issue.kind === 'click') return highestOf(within(clicks), clickExcess);
          return issue.kind === 'quiet-voice' ? remeasureQuietVoice(issue, phrases, heard) : null;
        },
      };
    },
  };
};
