// Plays the score: a fair mix, before anything is done to spoil it.
import { BASS, cymbal, framesIn, hat, KEYS, kick, LEAD, PAD, snare, tone, type Timbre } from './instruments';
import { BEAT_SECONDS, SAMPLE_SECONDS, SCORE, type Hit, type Note } from './score';

export type Stereo = [Float32Array, Float32Array];

/** Where a player sits in the mix. `pan` runs from -1 (left) to 1. */
interface Seat {
  level: number;
  pan: number;
  delayBeats?: number;
}

function add(mix: Stereo, sound: Float32Array, { beat, level }: Hit, seat: Seat): void {
  const start = framesIn((beat + (seat.delayBeats ?? 0)) * BEAT_SECONDS);
  const frames = Math.min(sound.length, mix[0].length - start);
  mix.forEach((channel, side) => {
    const gain = level * seat.level * Math.sqrt((1 + (side ? seat.pan : -seat.pan)) / 2);
    for (let at = 0; at < frames; at++) channel[start + at] += gain * sound[at];
  });
}

function playNotes(mix: Stereo, timbre: Timbre, notes: Note[], seats: Seat[], detune = 0): void {
  const sounds = new Map<string, Float32Array>();
  for (const note of notes) {
    const key = `${note.pitch} ${note.beats}`;
    const sound = sounds.get(key) ?? tone(timbre, note.pitch + detune, note.beats * BEAT_SECONDS);
    sounds.set(key, sound);
    for (const seat of seats) add(mix, sound, note, seat);
  }
}

function playHits(mix: Stereo, sound: Float32Array, hits: Hit[], seat: Seat): void {
  for (const hit of hits) add(mix, sound, hit, seat);
}

export function playBand(): Stereo {
  const mix: Stereo = [new Float32Array(framesIn(SAMPLE_SECONDS)), new Float32Array(framesIn(SAMPLE_SECONDS))];
  playNotes(mix, KEYS, SCORE.keys, [{ level: 0.13, pan: -0.2 }]);
  // Two pads a little out of tune with each other make the chorus, and the lead's two further seats its echo.
  playNotes(mix, PAD, SCORE.pad, [{ level: 0.035, pan: -0.9 }], -0.06);
  playNotes(mix, PAD, SCORE.pad, [{ level: 0.035, pan: 0.9 }], 0.06);
  playNotes(mix, BASS, SCORE.bass, [{ level: 0.3, pan: 0 }]);
  playNotes(mix, LEAD, SCORE.lead, [
    { level: 0.24, pan: 0.1 },
    { level: 0.05, pan: -0.8, delayBeats: 0.75 },
    { level: 0.02, pan: 0.8, delayBeats: 1.5 },
  ]);
  playHits(mix, kick(), SCORE.kick, { level: 0.75, pan: 0 });
  playHits(mix, snare(), SCORE.snare, { level: 0.65, pan: 0 });
  playHits(mix, hat(), SCORE.hat, { level: 0.28, pan: 0.35 });
  playHits(mix, cymbal(), SCORE.cymbal, { level: 0.22, pan: -0.3 });
  return mix;
}
