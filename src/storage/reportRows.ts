import { eq, sql } from 'drizzle-orm';

import { read, write } from './database';
import type { QueuedReport } from './records';
import { reports } from './schema';

/** Oldest first. */
export function listReports(): Promise<QueuedReport[]> {
  return read((db) =>
    db
      .select()
      .from(reports)
      .orderBy(sql`rowid`),
  );
}

/** A report that is saved again keeps its place in the queue. */
export async function saveReport(report: QueuedReport): Promise<void> {
  await write((db) => db.insert(reports).values(report).onConflictDoUpdate({ target: reports.id, set: report }));
}

export async function removeReport(id: string): Promise<void> {
  await write((db) => db.delete(reports).where(eq(reports.id, id)));
}
