// Runs a project's steps, one at a time, until it has none left or one fails.
import { jobEnded, jobProgressed, jobStarted } from '@/src/state/renderSlice';
import { store } from '@/src/state/store';
import type { JobProgress } from 'audio-engine';

import { aheadOfPreviews, catchUpWhenIdle, stopIdleWork } from './idleWork';
import type { Change, OpenProject, RequestOptions } from './OpenProject';
import { usingProject } from './openProjects';
import { performStep } from './performStep';
import { askForLost } from '../rules/requests';
import { isStillWanted, nextStep, tuningOf, type JobStep } from '../rules/steps';
import { keepingAwake } from '../steps/keepingAwake';

const PROGRESS_EVERY_MS = 100;

const runs = new WeakMap<OpenProject, Promise<void>>();
const running = new WeakMap<OpenProject, { step: JobStep; controller: AbortController }>();

/** Shows the step that is next, also while it waits for another to stop. */
function showJob({ state, isGone }: OpenProject): void {
  const { id } = state.project;
  const step = isGone ? null : nextStep(state);
  store.dispatch(
    step ? jobStarted({ id, kind: step.kind, tuning: step.kind === 'wash' ? tuningOf(step) : null }) : jobEnded(id),
  );
}

/** Passes on every new stage and round, and only as many fractions as a progress bar needs. */
function progressReporter(id: string, signal: AbortSignal): (progress: JobProgress) => void {
  let last: JobProgress | undefined;
  let lastAt = 0;
  return (progress) => {
    const isNews = progress.stage !== last?.stage || progress.rounds?.length !== last.rounds?.length;
    if (signal.aborted || (!isNews && performance.now() - lastAt < PROGRESS_EVERY_MS)) return;
    last = progress;
    lastAt = performance.now();
    store.dispatch(jobProgressed({ id, progress }));
  };
}

async function runStep(open: OpenProject, step: JobStep): Promise<void> {
  const { id } = open.state.project;
  const controller = new AbortController();
  const { signal } = controller;
  running.set(open, { step, controller });
  try {
    showJob(open);
    await performStep(open, step, { signal, onProgress: progressReporter(id, signal) });
  } catch (error) {
    if (!signal.aborted) await open.fail(error);
  } finally {
    running.delete(open);
  }
}

async function runSteps(open: OpenProject): Promise<void> {
  for (let step = nextStep(open.state); step && !open.isGone; step = nextStep(open.state)) await runStep(open, step);
  runs.delete(open);
  showJob(open);
}

/** Resolves when the project has nothing left to do. */
export async function runJobs(open: OpenProject): Promise<void> {
  if (!runs.has(open) && !open.isGone && nextStep(open.state)) {
    const run = aheadOfPreviews(() => keepingAwake(() => runSteps(open)));
    runs.set(open, run);
  }
  await runs.get(open);
}

/** Applies what the user asked for, stops a step that this makes pointless, and runs what is then needed. */
export async function ask(open: OpenProject, change: Change, options?: RequestOptions): Promise<void> {
  const saved = open.request((state) => change(askForLost(state)), options);
  const current = running.get(open);
  if (current && !isStillWanted(current.step, open.state)) current.controller.abort();
  // A job that shows has been stored, so a kill from then on is offered Retry.
  await saved;
  if (running.get(open)?.controller.signal.aborted) showJob(open);
  await runJobs(open);
  if (!open.isGone) catchUpWhenIdle(open.state.project.id);
}

export async function askProject(id: string, change: Change, options?: RequestOptions): Promise<void> {
  await usingProject(id, (open) => ask(open, change, options));
}

/** Resolves with the id of the export that the change leads to, if it leads to one. */
export function askForNewExport(id: string, change: Change): Promise<string | null> {
  return usingProject(id, async (open) => {
    const earlier = open.state.exports.length;
    await ask(open, change);
    return open.state.exports.length > earlier ? open.state.exports[0].id : null;
  });
}

/** For a deleted project: resolves once its job has stopped and removed what it was writing. */
export async function stopJobs(open: OpenProject): Promise<void> {
  running.get(open)?.controller.abort();
  await Promise.all([runs.get(open), stopIdleWork(open.state.project.id)]);
}
