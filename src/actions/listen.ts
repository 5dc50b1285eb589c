// What the player plays of a project: whole files where there are current ones, and otherwise excerpts.
import { appEngine } from '@/src/audio/engine/appEngine';
import type { Side } from '@/src/audio/player/listening';
import { plainTake, type ExcerptMaker, type SideSource, type Take } from '@/src/audio/player/take';
import type { AppPath } from '@/src/storage/files/appFiles';
import { retire } from '@/src/storage/heldFiles';
import { newId, WORK } from '@/src/storage/paths';
import type { ProjectView } from '@/src/storage/records';
import { CONTROL_IDS, profileOf, sameRecipe } from 'audio-engine';
import type { Excerpt, ExcerptRequest, Recipe, Span, StageId, TrackReport } from 'audio-engine';

interface Source {
  sourceUri: AppPath;
  report: TrackReport;
}

export interface Playlist extends Source, Pick<ProjectView, 'before' | 'render'> {
  /** What is being rendered. */
  coming: Recipe | null;
}

async function excerptOf(
  { sourceUri, report }: Source,
  request: Omit<ExcerptRequest, 'profile' | 'output'>,
  signal: AbortSignal,
): Promise<Excerpt & { path: AppPath }> {
  const output = `${WORK}/${newId()}.wav`;
  try {
    const excerpt = await appEngine.renderExcerpt(
      sourceUri,
      { ...request, profile: profileOf(report), output },
      { signal },
    );
    return { ...excerpt, path: output };
  } catch (error) {
    // It can be written just as it is cancelled.
    await retire(output);
    throw error;
  }
}

function maker(side: Side, id: string, make: ExcerptMaker['make']): ExcerptMaker {
  return { side, id, make, discard: ({ path }) => void retire(path) };
}

function idOf({ presetId, content, controls, repairs }: Recipe): string {
  return [presetId, content, ...CONTROL_IDS.map((id) => controls[id]), ...repairs].join();
}

function beforeOf(playlist: Playlist): SideSource {
  const { before } = playlist;
  if (before) return plainTake('before', before.fileUri, before.gainDb);
  return maker('before', 'source', async (wanted, signal) => {
    const { path, span, gainDb } = await excerptOf(playlist, { span: wanted, recipe: null }, signal);
    return { ...plainTake('before', path, gainDb), span };
  });
}

function afterOf(playlist: Playlist): SideSource | null {
  const { render, coming } = playlist;
  const recipe = coming ?? render?.recipe;
  if (!recipe) return null;
  const id = idOf(recipe);
  if (render?.fileUri && sameRecipe(render.recipe, recipe)) {
    const { fileUri, matchGainDb, gainDb, after } = render;
    return {
      ...plainTake('after', fileUri),
      matchGainDb,
      passageLufs: after.detail.passageLufs,
      master: { id, gainDb },
    };
  }
  const last = render ? { controls: render.recipe.controls, gainDb: render.gainDb, lufs: render.lufs } : undefined;
  return maker('after', id, async (wanted, signal): Promise<Take> => {
    const { path, span, gainDb, matchGainDb, passageLufs } = await excerptOf(
      playlist,
      { span: wanted, recipe, last },
      signal,
    );
    return { ...plainTake('after', path), span, matchGainDb, passageLufs, master: { id, gainDb } };
  });
}

export function sourcesOf(playlist: Playlist): SideSource[] {
  return [beforeOf(playlist), afterOf(playlist) ?? []].flat();
}

export interface Removed {
  /** Its file starts at 0. `null` where the stage took nothing out of that passage. */
  take: Take | null;
  listeningGainDb: number;
  discard(): void;
}

/** Only what one stage took out of a passage, at a level that is safe and can be heard. */
export async function renderRemoved(
  source: Source,
  request: { recipe: Recipe; removedBy: StageId; span: Span },
  signal: AbortSignal,
): Promise<Removed> {
  const { path, gainDb, isSilent } = await excerptOf(source, request, signal);
  return {
    take: isSilent ? null : plainTake('before', path),
    listeningGainDb: gainDb,
    discard: () => void retire(path),
  };
}
