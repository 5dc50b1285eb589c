import { Mutex } from 'async-mutex';

import { viewChanged } from '@/src/state/librarySlice';
import { store } from '@/src/state/store';
import type { AppPath } from '@/src/storage/files/appFiles';
import { retire } from '@/src/storage/heldFiles';
import type { ProjectState } from '@/src/storage/records';
import { writeProject } from '@/src/storage/writeProjects';
import { cancellation, isRefusal } from 'audio-engine';

import { explainFailure } from '../rules/failure';
import { previewsOf, withoutPreview } from '../rules/previews';
import { derived, withError } from '../rules/status';

export type Change = (state: ProjectState) => ProjectState;

export interface RequestOptions {
  mustBeSaved?: boolean;
}

/** A project in memory: what the screens show, and how much of that the database has. */
export class OpenProject {
  private readonly saving = new Mutex();
  private shown: ProjectState;
  private saved: ProjectState;
  private isDeleted = false;

  constructor(stored: ProjectState) {
    this.shown = this.saved = derived(stored);
    store.dispatch(viewChanged(this.shown));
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
   * keeps the change and, where it `mustBeSaved`, sets the error, so that Retry saves it again.
   */
  async request(change: Change, { mustBeSaved = true }: RequestOptions = {}): Promise<void> {
    this.show(change(this.shown));
    try {
      await this.commit((state) => state);
    } catch (error) {
      if (mustBeSaved) await this.fail(error);
    }
  }

  /** For results: shown only once they are stored. Rejects, with nothing changed, if they cannot be. */
  commit(change: Change): Promise<void> {
    return this.saving.runExclusive(async () => {
      if (this.isDeleted) throw cancellation();
      const base = this.shown;
      const next = derived(change(base));
      if (next === this.saved) return;
      await writeProject(this.saved, next);
      const replaced = previewsOf(this.saved).filter((path) => !previewsOf(next).includes(path));
      this.saved = next;
      // A request that came during the write has its own save queued behind this one.
      this.show(this.shown === base ? next : change(this.shown));
      for (const path of replaced) await retire(path);
    });
  }

  /** Writes nothing, so it works on a full disk: a stored preview whose file is gone is forgotten again on loading. */
  forgetPreview(path: AppPath): Promise<void> {
    return this.saving.runExclusive(() => {
      const isSaved = this.shown === this.saved;
      this.show(withoutPreview(this.shown, path));
      if (isSaved) this.saved = this.shown;
    });
  }

  /** The error is shown even if it cannot be stored. */
  async fail(error: unknown): Promise<void> {
    this.show(withError(this.shown, explainFailure(error), isRefusal(error) && !this.shown.report));
    await this.commit((state) => state).catch(() => {});
  }

  markDeleted(): void {
    this.isDeleted = true;
  }

  private show(state: ProjectState): void {
    if (this.isDeleted || state === this.shown) return;
    this.shown = derived(state);
    store.dispatch(viewChanged(this.shown));
  }
}
