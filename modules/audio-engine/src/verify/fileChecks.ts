// The checks on what kind of file it is.
import { capitalized, EXPORT_AGAIN, flagged, listOf, passed, type CheckResult } from './checkResult';
import { formatRate } from '../export/formatRate';
import { EXPORT_FORMATS, type Measurement, type VerifyRequest } from '../model/export';
import type { SourceInfo, SourceNotice } from '../model/source';
import { formatLevel, formatTime } from '../model/wording';

const DURATION_TOLERANCE_MS = 50;

const NOTICE_WORDS: Record<SourceNotice['kind'], string> = {
  'cut-short': 'cut short',
  damaged: 'damaged',
  'unread-data': 'only partly readable',
  'unread-track': 'read without one of its sound tracks',
};

function exactMs({ frames, sampleRate }: SourceInfo): number {
  return (1000 * frames) / sampleRate;
}

/** How much longer the file is than its source. */
export function durationDeltaMs(file: SourceInfo, source: SourceInfo): number {
  return Math.round(exactMs(file) - exactMs(source)) || 0;
}

export function bitRateKbps(file: SourceInfo): number | null {
  return file.frames > 0 ? Math.round((8 * file.audioBytes) / exactMs(file)) : null;
}

/** "3:07.250". */
function exactLength(info: SourceInfo): string {
  const ms = Math.round(exactMs(info));
  return `${formatTime(ms)}.${String(ms % 1000).padStart(3, '0')}`;
}

/** The source is read by the same reader as the export, so what it lost on import shows only in its notices. */
export function checkSource(_file: Measurement, { source: { notices } }: VerifyRequest): CheckResult {
  const expected = 'Read whole';
  if (notices.length === 0)
    return passed({ measured: expected, expected }, 'Nothing in the file that you imported was lost.');
  const faults = listOf(notices.map(({ kind }) => NOTICE_WORDS[kind]));
  return flagged(
    'warn',
    { measured: capitalized(faults), expected },
    {
      problem: `the recording that you imported was ${faults}`,
      meaning: `About the imported file: ${notices.map(({ message }) => message).join(' ')}`,
      fix: 'Listen to check that nothing you need is missing. If something is, import a fresh copy of the recording.',
    },
  );
}

export function checkDuration({ source: file }: Measurement, { source }: VerifyRequest): CheckResult {
  const values = { measured: exactLength(file), expected: `${exactLength(source)} ±${DURATION_TOLERANCE_MS} ms` };
  const delta = durationDeltaMs(file, source);
  const size = Math.abs(delta);
  if (size <= DURATION_TOLERANCE_MS) return passed(values, 'It is as long as your recording.');
  const amount = size < 1000 ? `${size} ms` : formatLevel(size / 1000, 's');
  return flagged('fail', values, {
    problem: `it is ${amount} ${delta < 0 ? 'shorter' : 'longer'} than your recording`,
    meaning: delta < 0 ? 'The file is cut short, so part of the track is missing.' : 'The file runs on past its end.',
    fix: delta < 0 ? 'Check that the device has free space, then export again.' : EXPORT_AGAIN,
  });
}

/** "WAV 24-bit", "M4A AAC" or "MP3". */
function describeFormat({ format, codec }: SourceInfo): string {
  const pcm = /^pcm-([suf])(\d+)/.exec(codec);
  if (pcm) return `${format.toUpperCase()} ${pcm[2]}-bit${pcm[1] === 'f' ? ' float' : ''}`;
  return (codec === format ? format : `${format} ${codec}`).toUpperCase();
}

export function checkFormat({ source: file }: Measurement, { plan }: VerifyRequest): CheckResult {
  const { label, extension, codec, sampleBytes } = EXPORT_FORMATS[plan.format];
  const kbps = bitRateKbps(file);
  const values = { measured: `${describeFormat(file)}${kbps === null ? '' : `, ${kbps} kbps`}`, expected: label };
  if (file.format !== extension || file.codec !== codec) {
    return flagged('fail', values, {
      problem: `it is ${describeFormat(file)} inside, not ${label}`,
      meaning: 'The file is not what its name says, so players and upload forms may refuse it.',
      fix: 'Export again in the format that you need. Renaming a file does not convert it.',
    });
  }
  if (file.notices.length > 0) {
    const isCut = file.notices.some(({ kind }) => kind === 'cut-short');
    return flagged(
      'fail',
      { ...values, measured: `${values.measured}, ${isCut ? 'incomplete' : 'damaged'}` },
      {
        problem: isCut ? 'it ends before its own header says that it should' : 'part of it cannot be read',
        meaning: `The file was ${isCut ? 'cut off' : 'damaged'}, and some players will refuse it.`,
        fix: 'Check that the device has free space, then export again.',
      },
    );
  }
  const thrift = sampleBytes === null ? ' Mono or simple sound needs fewer bits, which is no fault.' : '';
  return passed(values, `The bytes inside are the format that you chose.${thrift}`);
}

export function checkSampleRate({ source: file }: Measurement, { plan }: VerifyRequest): CheckResult {
  const values = { measured: formatRate(file.sampleRate), expected: formatRate(plan.sampleRate) };
  if (file.sampleRate === plan.sampleRate) return passed(values, 'The file has the sample rate that was planned.');
  return flagged('fail', values, {
    problem: `its sample rate is ${values.measured}, not ${values.expected}`,
    meaning: 'An editor or an upload form that expects the other rate may convert or refuse it.',
    fix: `Export again at ${values.expected}.`,
  });
}

export function checkChannels({ source: file }: Measurement, { plan }: VerifyRequest): CheckResult {
  const [measured, expected] = [file.channels, plan.channels].map((count) => (count === 1 ? 'Mono' : 'Stereo'));
  const values = { measured, expected };
  if (file.channels === plan.channels) {
    return passed(
      values,
      plan.channels === 1 ? 'One channel, as in your recording.' : 'Left and right are both there.',
    );
  }
  return flagged('fail', values, {
    problem: `it has the wrong channel count (${measured.toLowerCase()}, not ${expected.toLowerCase()})`,
    meaning: file.channels === 1 ? 'The difference between left and right is lost.' : 'It has a channel too many.',
    fix: EXPORT_AGAIN,
  });
}
