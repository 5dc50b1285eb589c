import { analyzeTrack } from './analysis/analyzeTrack';
import { encodeAhead } from './export/encodeAhead';
import type { EnginePorts } from './export/encodeTrack';
import { TrackStore } from './formats/trackStore';
import { Job, PauseGate } from './job';
import { startMeterThreads } from './metering/meterThreads';
import type { AudioEngine, JobOptions } from './model/engine';
import { cancellation } from './model/errors';
import { measureTrack } from './verify/measureTrack';
import { renderExcerpt } from './wash/excerpt';
import { isQuickToSolve, solveAhead } from './wash/headStart';
import { copyPlayable } from './wash/playableCopy';
import { renderTrack } from './wash/render';

/** The real engine, over whatever files and AAC decoder its host has. */
export function createEngine(ports: EnginePorts): AudioEngine {
  // Every job needs them, and they take a moment to start.
  startMeterThreads();
  const { files, aac } = ports;
  const tracks = new TrackStore(files, aac);
  const background = new PauseGate();
  const giveWay = new PauseGate();
  let urgentJobs = 0;

  async function run<Result>(
    options: JobOptions | undefined,
    work: (job: Job) => Promise<Result>,
    gates = [background, giveWay],
  ): Promise<Result> {
    if (options?.signal?.aborted) throw cancellation();
    return work(new Job(options, gates));
  }

  /** Someone is waiting to hear this, so every other job is held at its next block. */
  function runFirst<Result>(options: JobOptions | undefined, work: (job: Job) => Promise<Result>): Promise<Result> {
    giveWay.setPaused(++urgentJobs > 0);
    return run(options, work, [background]).finally(() => giveWay.setPaused(--urgentJobs > 0));
  }

  return {
    probe: (file, _request, options) => run(options, () => tracks.probe(file)),
    async analyze(file, request, options) {
      const report = await run(options, (job) => tracks.use(file, (track) => analyzeTrack(track, request, job)));
      if (request.expectsWash && isQuickToSolve(report)) {
        // The wash itself will meet any failure again.
        run({}, (job) => tracks.use(file, (track) => solveAhead(track, report, job))).catch(() => {});
      }
      return report;
    },
    render: (file, request, options) =>
      // After a long track there are no meter threads, and the next excerpt must not wait for them.
      run(options, (job) => tracks.use(file, (track) => renderTrack(track, request, files, job))).finally(
        startMeterThreads,
      ),
    renderExcerpt: (file, request, options) =>
      runFirst(options, (job) => tracks.use(file, (track) => renderExcerpt(track, request, files, job))),
    copyPlayable: (file, request, options) =>
      run(options, (job) => tracks.use(file, (track) => copyPlayable(track, request, files, job))),
    encode: (file, request, options) =>
      run(options, (job) => tracks.use(file, (track) => encodeAhead(track, request, ports, job))),
    measure: (file, { against, ...request }, options) =>
      run(options, (job) =>
        tracks.useFresh(file, (track) =>
          against === undefined
            ? measureTrack(track, null, job, request)
            : tracks.use(against, (source) => measureTrack(track, source, job, request)),
        ),
      ),
    setPaused: (paused) => background.setPaused(paused),
  };
}
