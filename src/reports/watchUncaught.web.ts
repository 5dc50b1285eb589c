export function watchUncaught(report: (error: unknown) => Promise<void>): void {
  // A browser also sends this event, with no error, for notices that are not faults.
  window.addEventListener('error', ({ error }) => error && void report(error));
}
