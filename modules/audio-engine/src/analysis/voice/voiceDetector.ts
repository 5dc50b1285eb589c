import { ClickLog } from './clickLog';
import { PopLog } from './popLog';
import type { VoiceTraits } from './schema';
import { readVoiceLevels, remeasureQuietVoice } from './voiceLevels';
import type { Detection } from '../../faults/table';
import { HEARD_CLICK_DB, HEARD_POP_DB } from '../../faults/voice';
import { grouped, highestOf, overlaps, spanOf, type Span } from '../../model/span';
import { sumOver, TONE_GRID } from '../bandGrid';
import type { Detector, HeardWithNoise } from '../detector';
import type { ToneLog } from '../tone/toneLog';

const VOWEL_BANDS = TONE_GRID.within([100, 1200]);
/** Of the power of a voice and its S sounds. */
const LEAST_VOWEL_SHARE = 0.4;
const MERGE_GAP_MS = 500;
const MOST_MARKERS = 12;

type VoiceReading = VoiceTraits & { detections: Detection[] };
const NO_VOICE: VoiceReading = {
  phrases: [],
  phraseSpreadLu: 0,
  limitingLu: 0,
  pauseLufs: null,
  pops: [],
  clicks: [],
  detections: [],
};

function marked(kind: 'pops' | 'click', spans: readonly Span[], excessOf: (span: Span) => number): Detection[] {
  return grouped(spans, MERGE_GAP_MS, MOST_MARKERS).map((group) => ({
    kind,
    span: { startMs: Math.max(0, group[0].startMs), endMs: spanOf(group).endMs },
    excess: highestOf(group, excessOf),
    count: spans.length,
  }));
}

function isVowelIn({ startMs, endMs }: Span, vowelPowers: number[], tone: ToneLog): boolean {
  let lead = 0;
  const end = Math.min(vowelPowers.length, Math.floor(endMs / tone.hopMs));
  for (let at = Math.floor(Math.max(0, startMs / tone.hopMs - 1)); at < end; at++) {
    lead += vowelPowers[at] - LEAST_VOWEL_SHARE * (tone.voicePowers[at] + tone.essPowers[at]);
  }
  return lead > 0;
}

/** The chain makes none of these faults, so a result is only measured where its source had them. */
export const voiceDetector: Detector<VoiceTraits, never, HeardWithNoise> = ({ source, slicer, before }) => {
  const known = before?.detail.traits;
  const popLog = new PopLog(slicer.lowRate, source.channels);
  const clickLog = new ClickLog(source.sampleRate, slicer.sliceFrames);
  const vowelPowers: number[] = [];

  function read(heard: HeardWithNoise): VoiceReading {
    const { content, integratedLufs: lufs, tone } = heard;
    const clicks = clickLog.clicks(content);
    if (content === 'music' || lufs === null) return { ...NO_VOICE, clicks };
    // A click has some bass too.
    const pops = popLog.pops(heard, lufs).filter((pop) => !clicks.some((click) => overlaps(click, pop)));
    return { ...readVoiceLevels(heard, lufs, (span) => isVowelIn(span, vowelPowers, tone), pops), pops, clicks };
  }

  return {
    pushLows: known?.pops.length === 0 ? undefined : (lows) => popLog.push(lows),
    addSlice: known?.clicks.length === 0 ? undefined : (slice) => clickLog.add(slice),
    addFrame: known ? undefined : (powers) => vowelPowers.push(sumOver(powers, VOWEL_BANDS)),
    finish: (heard) => {
      popLog.finish();
      const { detections, ...traits } = known ? NO_VOICE : read(heard);
      const popExcess = (pop: Span): number => popLog.strengthDb(pop, heard.integratedLufs ?? 0) - HEARD_POP_DB;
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
          const { phrases, pops, clicks } = known ?? traits;
          const within = (spans: Span[]): Span[] => spans.filter((span) => overlaps(span, issue));
          if (issue.kind === 'pops') return highestOf(within(pops), popExcess);
          if (issue.kind === 'click') return highestOf(within(clicks), clickExcess);
          return issue.kind === 'quiet-voice' ? remeasureQuietVoice(issue, phrases, heard) : null;
        },
      };
    },
  };
};
