// The checks on what a file sounds like.
import { EXPORT_AGAIN, flagged, passed, type CheckResult } from './checkResult';
import type { Measurement, VerifyRequest } from '../model/export';
import { describeStretches } from '../model/stretches';
import { formatLevel } from '../model/wording';

const PEAK_TOLERANCE_DB = 0.1;
const LOUDNESS_TOLERANCE_LU = 0.5;

export function checkTruePeak({ truePeakDbtp }: Measurement, { ceilingDbtp }: VerifyRequest): CheckResult {
  const values = {
    measured: truePeakDbtp === null ? 'Silent' : formatLevel(truePeakDbtp, 'dBTP', 2),
    expected: `At most ${formatLevel(ceilingDbtp, 'dBTP')}`,
  };
  if (truePeakDbtp === null || truePeakDbtp <= ceilingDbtp + PEAK_TOLERANCE_DB) {
    return passed(values, 'The loudest moment stays within the ceiling, which leaves players room to play it cleanly.');
  }
  return flagged('fail', values, {
    problem: `it peaks ${formatLevel(truePeakDbtp - ceilingDbtp, 'dB', 2)} over the ceiling`,
    meaning: 'The loudest moments may crackle on some players, or after a streaming service converts the file.',
    fix: 'Export again. If it repeats, lower Loudness in Controls, or choose WAV.',
  });
}

export function checkClipping({ clippedSamples }: Measurement): CheckResult {
  const values = { measured: clippedSamples === 0 ? 'None' : `${clippedSamples} samples`, expected: 'None' };
  if (clippedSamples === 0) return passed(values, 'No part of the wave is cut flat at the top of the scale.');
  return flagged('fail', values, {
    problem: `${clippedSamples} samples are clipped`,
    meaning: 'The wave is cut flat where it ran out of room, which is heard as crackle or a hard edge.',
    fix: 'Lower Peak ceiling in Controls, then export again.',
  });
}

export function checkContent({ match }: Measurement): CheckResult {
  const values = (measured: string): { measured: string; expected: string } => ({
    measured,
    expected: 'In step, no gaps',
  });
  if (match && match.shiftMs !== 0) {
    const offset = `${Math.abs(match.shiftMs)} ms ${match.shiftMs > 0 ? 'late' : 'early'}`;
    return flagged('fail', values(offset), {
      problem: `it runs ${offset} against your recording`,
      meaning: 'It would sit out of step with a video or with other tracks, and may have lost its start or end.',
      fix: EXPORT_AGAIN,
    });
  }
  if (!match?.linesUp) {
    const where = match?.differences.length ? ` ${describeStretches(match.differences)}` : '';
    return flagged('fail', values(`Differs${where}`), {
      problem: `its sound does not line up with your recording${where}`,
      meaning: 'What plays there is not what you imported.',
      fix: EXPORT_AGAIN,
    });
  }
  if (match.dropouts.length > 0) {
    const where = describeStretches(match.dropouts);
    return flagged('fail', values(`Silent ${where}`), {
      problem: `the sound drops out ${where}`,
      meaning: 'A dropout: listeners would hear a gap where your recording has sound.',
      fix: EXPORT_AGAIN,
    });
  }
  return passed(values('In step, no gaps'), 'It follows your recording from start to end, and nothing drops out.');
}

export function checkLoudness(
  { integratedLufs }: Measurement,
  { targetLufs, isLeftQuiet }: VerifyRequest,
): CheckResult {
  const values = {
    measured: integratedLufs === null ? 'Silent' : formatLevel(integratedLufs, 'LUFS'),
    expected: targetLufs === null ? 'No target given' : `${formatLevel(targetLufs, 'LUFS')} ±${LOUDNESS_TOLERANCE_LU}`,
  };
  if (integratedLufs === null) {
    // Where the source does have sound, the content check fails as well.
    return flagged('warn', values, {
      problem: 'it has no sound',
      meaning: 'Listeners would hear nothing.',
      fix: 'Play your recording. If it is silent too, import the right file.',
    });
  }
  if (isLeftQuiet) {
    return flagged('warn', values, {
      problem: 'it holds only noise',
      meaning: 'No voice or music was found in your recording, so it was not made louder.',
      fix: 'Play your recording. If it is not the one that you meant, import the right file.',
    });
  }
  if (targetLufs === null) return passed(values, 'This is how loud the file plays overall.');
  const miss = integratedLufs - targetLufs;
  if (Math.abs(miss) <= LOUDNESS_TOLERANCE_LU) return passed(values, 'It plays as loud as you asked for.');
  const direction = miss < 0 ? 'quieter' : 'louder';
  return flagged('warn', values, {
    problem: `it is ${formatLevel(Math.abs(miss), 'LU')} ${direction} than the target`,
    meaning: `It will play ${direction} than you asked for. That does no harm to the sound.`,
    fix:
      miss < 0
        ? 'The app stops short of a target that would crush the peaks. Raise Compression or lower Loudness in Controls.'
        : 'Check Loudness in Controls, then export again.',
  });
}
