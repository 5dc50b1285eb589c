import { desc, eq, inArray } from 'drizzle-orm';

import type { TrackReport } from 'audio-engine';

import { read, type Database } from './database';
import type { AppPath } from './files/appFiles';
import { exportFolder } from './paths';
import { RELEASE_KEYS, type ExportRecord, type ProjectHead, type ProjectState, type Render } from './records';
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

function headOf({ pending, isExported, beforeFile, ...project }: typeof projects.$inferSelect): ProjectHead {
  return { project, pending, isExported };
}

/** One small row for each project: no analysis or waveform is read. */
export async function readProjectHeads(): Promise<ProjectHead[]> {
  return (await read((db) => db.select().from(projects))).map(headOf);
}

async function readReport(db: Database, id: string): Promise<TrackReport | null> {
  const [row] = await db.select().from(analyses).where(eq(analyses.projectId, id));
  if (!row) return null;
  const { projectId, rest, ...analysis } = row;
  const issueRows = await db.select().from(issues).where(eq(issues.projectId, id)).orderBy(issues.position);
  return {
    ...rest,
    analysis,
    issues: issueRows.map(({ id, projectId, position, rest, ...issue }) => ({ ...issue, ...rest })),
  };
}

async function readRender(db: Database, id: string): Promise<Render | null> {
  const [row] = await db.select().from(renders).where(eq(renders.projectId, id));
  if (!row) return null;
  const { projectId, rest, ...render } = row;
  return { ...render, ...rest };
}

async function readExports(db: Database, id: string): Promise<ExportRecord[]> {
  const rows = await db
    .select()
    .from(exportRecords)
    .innerJoin(verifications, eq(verifications.exportId, exportRecords.id))
    .where(eq(exportRecords.projectId, id))
    .orderBy(desc(exportRecords.position));
  return rows.map(({ exportRecords: { position, ...record }, verifications: { exportId, rest, ...verification } }) => ({
    ...record,
    verification: { ...rest, ...verification },
  }));
}

export function readProject(id: string): Promise<ProjectState | null> {
  return read(async (db) => {
    const [row] = await db.select().from(projects).where(eq(projects.id, id));
    if (!row) return null;
    const [chain] = await db.select().from(chainSettings).where(eq(chainSettings.projectId, id));
    const { projectId, source, ...controls } = chain;
    const items = await db.select().from(releaseItems).where(eq(releaseItems.projectId, id));
    return {
      ...headOf(row),
      report: await readReport(db, id),
      chain: { source, controls },
      before: row.beforeFile,
      render: await readRender(db, id),
      purgedRender: null,
      exports: await readExports(db, id),
      releaseItems: items
        .map(({ projectId, ...item }) => item)
        .sort((a, b) => RELEASE_KEYS.indexOf(a.key) - RELEASE_KEYS.indexOf(b.key)),
    };
  });
}

/** The files and export folders that these projects own, or with no ids, that any project owns. */
export async function ownedPaths(db: Database, ids?: string[]): Promise<AppPath[]> {
  const sources = await db
    .select({ sourceUri: projects.sourceUri, beforeFile: projects.beforeFile })
    .from(projects)
    .where(ids && inArray(projects.id, ids));
  const afters = await db
    .select({ fileUri: renders.fileUri })
    .from(renders)
    .where(ids && inArray(renders.projectId, ids));
  const exported = await db
    .select({ id: exportRecords.id })
    .from(exportRecords)
    .where(ids && inArray(exportRecords.projectId, ids));
  return [
    ...new Set(sources.flatMap(({ sourceUri, beforeFile }) => [sourceUri, beforeFile?.fileUri ?? sourceUri])),
    ...afters.map(({ fileUri }) => fileUri),
    ...exported.map((record) => exportFolder(record.id)),
  ];
}
