/** The longest that a fatal error waits for its report to be stored. */
const STORE_WITHIN_MS = 1000;

/** React Native's own handler ends the app, so it runs after the report is stored. */
export function watchUncaught(report: (error: unknown) => Promise<void>): void {
  const usualHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const timeUp = new Promise((resolve) => setTimeout(resolve, STORE_WITHIN_MS));
    void Promise.race([report(error), timeUp]).then(() => usualHandler(error, isFatal));
  });
}
