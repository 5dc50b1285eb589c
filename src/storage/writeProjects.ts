import { eq, getTableColumns, inArray, type Table } from 'drizzle-orm';

import type { TrackReport } from 'audio-engine';

import { write, type Database } from './database';
import type { AppPath } from './files/appFiles';
import { ownedPaths } from './readProjects';
import type { ExportRecord, ProjectState } from './records';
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

/** A record as a row: the fields that the table has no column for go into `rest`. */
function rowOf<T extends object>(table: Table, record: T): T & { rest: object } {
  const columns = getTableColumns(table);
  return { ...record, rest: Object.fromEntries(Object.entries(record).filter(([field]) => !(field in columns))) };
}

async function writeReport(db: Database, projectId: string, report: TrackReport): Promise<void> {
  const { analysis, issues: found, ...rest } = report;
  await replaceRows(db, analyses, projectId, [{ ...analysis, rest }]);
  const issueRows = found.map((issue, position) => ({
    ...rowOf(issues, issue),
    id: `${projectId}:${position}`,
    position,
  }));
  await replaceRows(db, issues, projectId, issueRows);
}

/** An export is added once, and after that only its verification can change. */
async function writeExportRecord(
  db: Database,
  { verification, ...record }: ExportRecord,
  position: number,
): Promise<void> {
  const row = { ...rowOf(verifications, verification), exportId: record.id };
  await db
    .insert(exportRecords)
    .values({ ...record, position })
    .onConflictDoNothing({ target: exportRecords.id });
  await db.insert(verifications).values(row).onConflictDoUpdate({ target: verifications.exportId, set: row });
}

/** Writes the parts of `next` that are not the very objects in `saved`, in one transaction. `null` is a new project. */
export function writeProject(saved: ProjectState | null, next: ProjectState): Promise<void> {
  const { project, pending, correction, repairSwitches, handSet, listening, before } = next;
  const { settledReport: report, chain, render, exports } = next;
  const { id, ...fields } = { ...project, pending, correction, repairSwitches, handSet, listening, beforeFile: before };
  return write(async (db) => {
    if (saved) await db.update(projects).set(fields).where(eq(projects.id, id));
    else await db.insert(projects).values({ id, ...fields });

    if (report && report !== saved?.settledReport) await writeReport(db, id, report);
    if (render && render !== saved?.render) await replaceRows(db, renders, id, [rowOf(renders, render)]);
    if (chain !== saved?.chain) await replaceRows(db, chainSettings, id, [{ source: chain.source, ...chain.controls }]);
    if (next.releaseItems !== saved?.releaseItems) await replaceRows(db, releaseItems, id, next.releaseItems);
    // Their position orders exports even if the clock is set back.
    for (const [position, record] of [...exports].reverse().entries()) {
      if (!saved?.exports.includes(record)) await writeExportRecord(db, record, position);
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
