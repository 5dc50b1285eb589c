import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Project, type ProjectView, type Settings } from '@/src/storage/records';

/** The screens' mirror of the database. */
interface LibraryState {
  /** Last edited first; `undefined` until the app has started. */
  projects: Project[] | undefined;
  /** Only the projects that a screen or a job is using. */
  views: Record<string, ProjectView | undefined>;
  settings: Settings;
}

const initialState: LibraryState = { projects: undefined, views: {}, settings: DEFAULT_SETTINGS };

// ISO times order as plain text, and localeCompare is slow on Hermes.
const lastEditedFirst = (a: Project, b: Project): number =>
  Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt);

/** Reads past Immer, which would otherwise wrap every project in a draft. */
const listed = (state: LibraryState): Project[] => original(state)?.projects ?? [];

const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    libraryLoaded(state, { payload }: PayloadAction<{ projects: Project[]; settings: Settings }>) {
      state.projects = [...payload.projects].sort(lastEditedFirst);
      state.settings = payload.settings;
    },
    settingsChanged(state, { payload }: PayloadAction<Settings>) {
      state.settings = payload;
    },
    viewChanged(state, { payload: view }: PayloadAction<ProjectView>) {
      const { project } = view;
      // Immer stops at a frozen object, so it never walks an hour of readings.
      state.views[project.id] = freeze(view);
      if (listed(state).includes(project)) return;
      state.projects = [project, ...listed(state).filter(({ id }) => id !== project.id)].sort(lastEditedFirst);
    },
    viewClosed(state, { payload: id }: PayloadAction<string>) {
      delete state.views[id];
    },
    projectsDeleted(state, { payload: ids }: PayloadAction<string[]>) {
      const gone = new Set(ids);
      state.projects = listed(state).filter(({ id }) => !gone.has(id));
      for (const id of ids) delete state.views[id];
    },
  },
});

export const { libraryLoaded, settingsChanged, viewChanged, viewClosed, projectsDeleted } = librarySlice.actions;
export const libraryReducer = librarySlice.reducer;
