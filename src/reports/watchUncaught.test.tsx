import { watchUncaught } from './watchUncaught';

function watch(report) {
  const usualHandler = jest.fn();
  ErrorUtils.setGlobalHandler(usualHandler);
  watchUncaught(report);
  return { usualHandler, raise: ErrorUtils.getGlobalHandler() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['once its report is stored', 200, 200],
  ['after a second, if storing hangs', 60_000, 1000],
])('a fatal error reaches React Native’s handler %s', async (_when, storingMs, handledAtMs) => {
  const { usualHandler, raise } = watch(() => new Promise((stored) => setTimeout(stored, storingMs)));
  const error = new Error('fatal');
  raise(error, true);
  await jest.advanceTimersByTimeAsync(handledAtMs - 1);
  expect(usualHandler).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(usualHandler.mock.calls).toEqual([[error, true]]);
});
