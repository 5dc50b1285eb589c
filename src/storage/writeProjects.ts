import { eq, inArray } from 'drizzle-orm';

import type { TrackReport } from 'audio-engine';

import { write, type Database } from './database';
import type { AppPath } from './files/appFiles';
import { ownedPaths } from './readProjects';
import type { ExportRecord, ProjectState, Render } from './records';
import {
  analyses,
  chainSettings,
  exportRecords,
  issues,
  projects,
  releaseItems,
  renders,
  verifications,
} from './schema';

type ProjectTable = typeof analyses | typeof issues | typeof chainSettings | typeof renders | typeof releaseItems;

async function replaceRows<T extends ProjectTable>(
  db: Database,
  table: T,
  projectId: string,
  rows: Omit<T['$inferInsert'], 'projectId'>[],
): Promise<void> {
  await db.delete(table).where(eq(table.projectId, projectId));
  if (rows.length > 0) await db.insert(table).values(rows.map((row) => ({ ...row, projectId }) as T['$inferInsert']));
}

async function writeReport(db: Database, projectId: string, report: TrackReport): Promise<void> {
  const { analysis, issues: found, ...rest } = report;
  await replaceRows(db, analyses, projectId, [{ ...analysis, rest }]);
  const issueRows = found.map(({ type, severity, startMs, endMs, note, ...rest }, position) => ({
    id: `${projectId}:${position}`,
    position,
    type,
    severity,
    startMs,
    endMs,
    note,
    rest,
  }));
  await replaceRows(db, issues, projectId, issueRows);
}

async function writeRender(db: Database, projectId: string, render: Render): Promise<void> {
  const { fileUri, lufs, truePeakDbtp, matchGainDb, createdAt, ...rest } = render;
  await replaceRows(db, renders, projectId, [{ fileUri, lufs, truePeakDbtp, matchGainDb, createdAt, rest }]);
}

async function addExport(db: Database, { verification, ...record }: ExportRecord, position: number): Promise<void> {
  await db.insert(exportRecords).values({ ...record, position });
  await db.insert(verifications).values({ ...verification, rest: verification, exportId: record.id });
}

/** Writes the parts of `next` that are not the very objects in `saved`, in one transaction. `null` is a new project. */
export function writeProject(saved: ProjectState | null, next: ProjectState): Promise<void> {
  const { project, pending, isExported, before, report, chain, render, exports } = next;
  const { id, ...fields } = { ...project, pending, isExported, beforeFile: before };
  return write(async (db) => {
    if (saved) await db.update(projects).set(fields).where(eq(projects.id, id));
    else await db.insert(projects).values({ id, ...fields });

    if (report && report !== saved?.report) await writeReport(db, id, report);
    if (render && render !== saved?.render) await writeRender(db, id, render);
    if (chain !== saved?.chain) await replaceRows(db, chainSettings, id, [{ source: chain.source, ...chain.controls }]);
    if (next.releaseItems !== saved?.releaseItems) await replaceRows(db, releaseItems, id, next.releaseItems);
    // Exports are only ever added. Their position orders them even if the clock is set back.
    for (let position = saved?.exports.length ?? 0; position < exports.length; position++) {
      await addExport(db, exports[exports.length - 1 - position], position);
    }
  });
}

/** Deletes the projects with all their rows, and returns the paths that they owned. */
export function eraseProjects(ids: string[]): Promise<AppPath[]> {
  return write(async (db) => {
    const paths = await ownedPaths(db, ids);
    await db.delete(projects).where(inArray(projects.id, ids));
    return paths;
  });
}
