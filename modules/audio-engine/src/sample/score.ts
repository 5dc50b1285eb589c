// The sample's music: eight bars in C major at 96 beats a minute, and a last chord. Pitches are MIDI numbers.
export const BEAT_SECONDS = 60 / 96;
export const SAMPLE_SECONDS = 23;
/** The second phrase starts here, with a cymbal. */
export const CLIMAX_BEAT = 16;
const LAST_BEAT = 32;

export interface Note {
  beat: number;
  beats: number;
  pitch: number;
  level: number;
}

export interface Hit {
  beat: number;
  level: number;
}

type Step = [beat: number, beats: number, level: number];

const BARS = [
  { root: 33, chord: [55, 59, 60, 64] }, // Am9
  { root: 29, chord: [53, 57, 60, 64] }, // Fmaj7
  { root: 36, chord: [55, 59, 62, 64] }, // Cmaj9
  { root: 31, chord: [55, 59, 62, 67] }, // G
  { root: 33, chord: [57, 60, 64, 67] }, // Am7
  { root: 29, chord: [57, 60, 64, 67] }, // Fmaj9
  { root: 38, chord: [53, 57, 60, 64] }, // Dm9
  { root: 31, chord: [53, 59, 62, 67] }, // G7
];
const ENDING = { root: 36, chord: [52, 55, 59, 62, 67] }; // Cmaj9

/** Each bar's pitches and lengths in beats; pitch 0 is a rest. */
// prettier-ignore
const TUNE = [
  [[0, 0.5], [76, 0.5], [79, 0.5], [81, 1], [79, 0.5], [76, 1]],
  [[72, 1.5], [74, 0.5], [76, 2]],
  [[0, 0.5], [76, 0.5], [79, 0.5], [81, 1], [79, 0.5], [76, 0.5], [72, 0.5]],
  [[74, 2.5], [76, 0.5], [79, 0.5], [81, 0.5]],
  [[84, 1.5], [83, 0.5], [81, 1], [76, 1]],
  [[79, 1], [81, 0.5], [79, 0.5], [76, 1.5], [72, 0.5]],
  [[74, 0.5], [77, 0.5], [81, 1], [79, 0.5], [77, 0.5], [76, 1]],
  [[74, 1.5], [76, 0.5], [74, 1], [71, 1]],
  [[72, 4]],
];

function inEachBar<Event extends Hit>(eventsOf: (bar: (typeof BARS)[number], index: number) => Event[]): Event[] {
  return BARS.flatMap((bar, index) =>
    eventsOf(bar, index).map((event) => ({ ...event, beat: 4 * index + event.beat })),
  );
}

/** The notes of a chord come a moment apart, as a hand plays them. */
function strum(chord: number[], [beat, beats, level]: Step): Note[] {
  return chord.map((pitch, finger) => ({ beat: beat + 0.015 * finger, beats, pitch, level }));
}

function hits(beats: number[], level = 1): Hit[] {
  return beats.map((beat) => ({ beat, level }));
}

function melodyOf(tune: number[][]): Note[] {
  let next = 0;
  return tune
    .map(([pitch, beats]) => ({ beat: (next += beats) - beats, beats, pitch, level: beats >= 1 ? 1 : 0.85 }))
    .filter(({ pitch }) => pitch > 0);
}

const COMPING: Step[] = [
  [0, 1.4, 1],
  [1.5, 1.4, 0.8],
  [3, 0.9, 0.7],
];

export const SCORE = {
  keys: [
    ...inEachBar(({ chord }) => COMPING.flatMap((step) => strum(chord, step))),
    ...strum(ENDING.chord, [LAST_BEAT, 4.4, 1]),
  ],
  pad: [...inEachBar(({ chord }) => strum(chord, [0, 4, 1])), ...strum(ENDING.chord, [LAST_BEAT, 3, 1])],
  bass: [
    ...inEachBar(({ root }) => [
      { beat: 0, beats: 1.3, pitch: root, level: 1 },
      { beat: 1.5, beats: 0.4, pitch: root, level: 0.8 },
      { beat: 2.5, beats: 0.8, pitch: root + 7, level: 0.9 },
      { beat: 3.5, beats: 0.4, pitch: root + 12, level: 0.7 },
    ]),
    { beat: LAST_BEAT, beats: 4, pitch: ENDING.root, level: 1 },
  ],
  lead: melodyOf(TUNE.flat()),
  kick: [...inEachBar((_, bar) => hits(bar % 2 ? [0, 1.5, 2.5] : [0, 2.5])), ...hits([LAST_BEAT])],
  snare: inEachBar((_, bar) => [...hits([1, 3]), ...hits(bar % 4 === 3 ? [3.25, 3.5, 3.75] : [], 0.6)]),
  hat: inEachBar((_, bar) => [
    ...hits([0, 1, 2, 3]),
    ...hits([0.5, 1.5, 2.5, 3.5], 0.65),
    ...hits(bar >= 4 ? [0.78, 1.78, 2.78] : [], 0.4),
  ]),
  cymbal: [...hits([0], 0.6), ...hits([CLIMAX_BEAT, LAST_BEAT])],
} satisfies Record<string, Hit[] | Note[]>;
