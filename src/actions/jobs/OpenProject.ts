import { Mutex } from 'async-mutex';

import { viewChanged } from '@/src/state/librarySlice';
import { store } from '@/src/state/store';
import type { ProjectState } from '@/src/storage/records';
import { writeProject } from '@/src/storage/writeProjects';
import { cancellation } from 'audio-engine';

import { explainFailure } from '../rules/failure';
import { withError, withStatus } from '../rules/status';

export type Change = (state: ProjectState) => ProjectState;

/** A project in memory: what the screens show, and how much of that the database has. */
export class OpenProject {
  private readonly saving = new Mutex();
  private saved: ProjectState;
  private isDeleted = false;

  constructor(private shown: ProjectState) {
    this.saved = shown;
    store.dispatch(viewChanged(shown));
  }

  get state(): ProjectState {
    return this.shown;
  }

  get isGone(): boolean {
    return this.isDeleted;
  }

  /** A change that failed to save exists only here, so the project has to stay in memory. */
  get hasUnsavedChanges(): boolean {
    return !this.isDeleted && this.shown !== this.saved;
  }

  /**
   * For what the user asks: shown at once, and saved together with whatever follows it in a burst. A failed save
   * keeps the change and sets the error, and Retry saves it again.
   */
  async request(change: Change): Promise<void> {
    this.show(change(this.shown));
    try {
      await this.commit((state) => state);
    } catch (error) {
      await this.fail(error);
    }
  }

  /** For results: shown only once they are stored. Rejects, with nothing changed, if they cannot be. */
  commit(change: Change): Promise<void> {
    return this.saving.runExclusive(async () => {
      if (this.isDeleted) throw cancellation();
      const base = this.shown;
      const next = withStatus(change(base));
      if (next === this.saved) return;
      await writeProject(this.saved, next);
      this.saved = next;
      // A request that came during the write has its own save queued behind this one.
      this.show(this.shown === base ? next : change(this.shown));
    });
  }

  /** The error is shown even if it cannot be stored. */
  async fail(error: unknown): Promise<void> {
    this.show(withError(this.shown, explainFailure(error)));
    await this.commit((state) => state).catch(() => {});
  }

  markDeleted(): void {
    this.isDeleted = true;
  }

  private show(state: ProjectState): void {
    if (this.isDeleted || state === this.shown) return;
    this.shown = withStatus(state);
    store.dispatch(viewChanged(this.shown));
  }
}
