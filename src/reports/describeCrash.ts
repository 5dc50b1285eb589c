import type { CrashDetails } from './report';

const MAX_FRAMES = 40;
const ERROR_TYPE = /^[A-Za-z]{0,30}(Error|Exception)$/;
/** Expo's modules and the engine name their failures from fixed lists. */
const EXPO_CODE = /^ERR_[A-Z_]{1,60}$/;
/** "at name (script:line:column)" in Hermes and V8, and "name@script:line:column" in Safari and Firefox. */
const FRAME = /^(?:\s+at (?:async |new )?(?:([\w$.<>]{1,80}) \()?|([\w$.<>/*]{0,80})@).*:(\d{1,9}):(\d{1,9})\)?$/;

/**
 * Says what failed and where in the code, from a list of what may be told. An error's message is never among it:
 * file systems, SQLite and JSON all quote paths, names and tags there, in forms that no filter would recognise.
 */
export function describeCrash(error: unknown): CrashDetails {
  if (!(error instanceof Error)) return { errorType: `thrown ${typeof error}`, errorCode: null, frames: [] };
  return {
    errorType: ERROR_TYPE.test(error.name) ? error.name : 'Error',
    errorCode: codeOf(error),
    frames: framesOf(error),
  };
}

function codeOf(error: Error): string | null {
  if (!('code' in error) || typeof error.code !== 'string') return null;
  return error.name === 'EngineError' || EXPO_CODE.test(error.code) ? error.code : null;
}

function framesOf({ stack = '', message, name }: Error): string[] {
  // A stack opens with the message, whose lines could pass for frames. A script's path is left out too.
  const heading = `${name}: ${message}`;
  const lines = stack.includes(heading)
    ? stack.slice(stack.indexOf(heading) + heading.length)
    : stack.replace(message, '');
  return lines
    .split('\n')
    .flatMap((line) => {
      const frame = FRAME.exec(line);
      return frame ? [`${frame[1] || frame[2] || 'anonymous'} ${frame[3]}:${frame[4]}`] : [];
    })
    .slice(0, MAX_FRAMES);
}
