import type { SourceInfo } from '../model/source';

/** What the stand-in takes every file to be: 30 s of 16-bit stereo. */
export const STAND_IN_SOURCE: SourceInfo = {
  format: 'wav',
  codec: 'pcm-s16',
  sampleRate: 44_100,
  channels: 2,
  frames: 1_323_000,
  durationMs: 30_000,
  sizeBytes: 5_292_044,
  audioBytes: 5_292_000,
  notices: [],
  playsAsIs: true,
  tags: { title: '', artist: '', comment: '', explicit: null, artwork: null, generatorNote: '', otherTags: [] },
};
