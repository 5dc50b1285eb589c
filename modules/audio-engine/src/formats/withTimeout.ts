/**
 * Waits for a codec's thread, whose library would wait for ever if it failed. Seconds are counted in ticks, so that
 * time in which the app was suspended is left out.
 */
export function withTimeout<Reply>(reply: Promise<Reply>, seconds: number, failure: () => Error): Promise<Reply> {
  let watch: ReturnType<typeof setInterval>;
  return new Promise<Reply>((resolve, reject) => {
    let ticks = 0;
    watch = setInterval(() => {
      if (++ticks > seconds) reject(failure());
    }, 1000);
    reply.then(resolve, reject);
  }).finally(() => clearInterval(watch));
}
