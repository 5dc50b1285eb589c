import { desc, eq, inArray } from 'drizzle-orm';

import { ANALYSIS_VERSION, trackReportSchema, verificationSchema, type TrackReport } from 'audio-engine';

import { read, type Database } from './database';
import type { AppPath } from './files/appFiles';
import { exportFolder } from './paths';
import {
  RELEASE_KEYS,
  renderSchema,
  type ExportRecord,
  type ProjectHead,
  type ProjectState,
  type Render,
} from './records';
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

/** An export outlives any damage to its report's details. The verdict has columns of its own. */
const storedVerificationSchema = verificationSchema.extend({
  checks: verificationSchema.shape.checks.catch([]),
  leftOut: verificationSchema.shape.leftOut.catch([]),
  tags: verificationSchema.shape.tags.catch(null),
  sound: verificationSchema.shape.sound.catch(null),
});

type OwnRow = Pick<
  ProjectState,
  keyof ProjectHead | 'correction' | 'repairSwitches' | 'handSet' | 'listening' | 'before'
>;

function fromRow(row: typeof projects.$inferSelect): OwnRow {
  const { pending, correction, repairSwitches, handSet, listening, beforeFile, ...project } = row;
  return { project, pending, correction, repairSwitches, handSet, listening, before: beforeFile };
}

/** One small row for each project: no analysis or waveform is read. */
export async function readProjectHeads(): Promise<ProjectHead[]> {
  return (await read((db) => db.select().from(projects))).map(fromRow);
}

/** `null` also for one that is damaged, or that another version of the analysis made. */
async function readReport(db: Database, id: string): Promise<TrackReport | null> {
  const [row] = await db.select().from(analyses).where(eq(analyses.projectId, id));
  if (!row) return null;
  const issueRows = await db.select().from(issues).where(eq(issues.projectId, id)).orderBy(issues.position);
  const { data: report } = trackReportSchema.safeParse({
    ...row.rest,
    analysis: row,
    issues: issueRows.map((issue) => ({ ...issue.rest, ...issue })),
  });
  return report?.version === ANALYSIS_VERSION ? report : null;
}

function renderOf(row: typeof renders.$inferSelect): Render | null {
  const { data: render } = renderSchema.safeParse({ ...row.rest, ...row });
  return render?.after.version === ANALYSIS_VERSION ? render : null;
}

async function readExports(db: Database, id: string): Promise<ExportRecord[]> {
  const rows = await db
    .select()
    .from(exportRecords)
    .innerJoin(verifications, eq(verifications.exportId, exportRecords.id))
    .where(eq(exportRecords.projectId, id))
    .orderBy(desc(exportRecords.position));
  return rows.map(({ exportRecords: { position, ...record }, verifications: row }) => ({
    ...record,
    verification: storedVerificationSchema.parse({ ...row.rest, ...row }),
  }));
}

/** What follows from the rest, which is the recipe, is left for the caller to derive. */
export function readProject(id: string): Promise<ProjectState | null> {
  return read(async (db) => {
    const [row] = await db.select().from(projects).where(eq(projects.id, id));
    if (!row) return null;
    const [chain] = await db.select().from(chainSettings).where(eq(chainSettings.projectId, id));
    const { projectId, source, ...controls } = chain;
    const items = await db.select().from(releaseItems).where(eq(releaseItems.projectId, id));
    const report = await readReport(db, id);
    const [rendered] = await db.select().from(renders).where(eq(renders.projectId, id));
    // A render's outcomes refer to its report's issues, so it is lost with that report.
    const render = report && rendered ? renderOf(rendered) : null;
    return {
      ...fromRow(row),
      report,
      settledReport: report,
      chain: { source, controls },
      recipe: null,
      render,
      isRenderLost: rendered !== undefined && !render,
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
    ...afters.flatMap(({ fileUri }) => fileUri ?? []),
    ...exported.map((record) => exportFolder(record.id)),
  ];
}
