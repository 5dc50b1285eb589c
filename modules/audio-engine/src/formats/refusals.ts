// Every sentence with which a file is turned away.
import { EngineError } from '../model/errors';
import { formatBytes, formatTime } from '../model/wording';

const WHAT_WORKS = 'Save it as WAV, AIFF, FLAC, MP3 or M4A and import that.';

/** `kind` finishes "This is …": "an Ogg file". */
export function unsupported(kind: string): EngineError {
  return new EngineError('unsupported-format', `This is ${kind}, which the app cannot read. ${WHAT_WORKS}`);
}

export function notAudio(kind: string | null): EngineError {
  const finding = kind ? `This is ${kind}, not audio.` : 'This is not an audio file in a format that the app reads.';
  return new EngineError('unsupported-format', `${finding} Choose a WAV, AIFF, FLAC, MP3 or M4A file.`);
}

export function copyProtected(): EngineError {
  return new EngineError('unsupported-format', 'This file is copy-protected, so its audio cannot be read.');
}

export function changesFormat(): EngineError {
  return unsupported('a file that changes its sample rate or channels part of the way through');
}

export function unsupportedRate(sampleRate: number, lowest: number, highest: number): EngineError {
  return new EngineError(
    'unsupported-format',
    `This file's sample rate is ${sampleRate} Hz. The app reads ${lowest / 1000} to ${highest / 1000} kHz.`,
  );
}

export function tooManyChannels(channels: number): EngineError {
  return new EngineError(
    'too-many-channels',
    `This file has ${channels} channels. The app works on mono and stereo, so export a stereo mix and import that.`,
  );
}

export function tooLarge(sizeBytes: number): EngineError {
  return new EngineError('too-large', `This file is too large: ${formatBytes(sizeBytes)}, and the limit is 2 GB.`);
}

export function tooLong(durationMs: number | null): EngineError {
  const length = durationMs === null ? '' : ` (${formatTime(durationMs)})`;
  return new EngineError('too-long', `This recording is too long${length}. The limit is 60 minutes.`);
}

export function emptyFile(): EngineError {
  return new EngineError('empty', 'This file is empty.');
}

export function noAudio(): EngineError {
  return new EngineError('empty', 'This file holds no audio: its length is zero.');
}

/** `fault` finishes "This file is damaged: …". */
export function damaged(fault: string, cause?: unknown): EngineError {
  return new EngineError('damaged', `This file is damaged: ${fault}. Try a fresh copy of it.`, { cause });
}

export function cutBeforeAudio(): EngineError {
  return damaged('it is cut short before its audio begins');
}

export function noAudioTrack(): EngineError {
  return new EngineError('empty', 'This file has no sound track.');
}
