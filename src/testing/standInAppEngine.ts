import type { RepairId } from 'audio-engine';
import { StandInEngine } from 'audio-engine/testing/standInEngine';
import { STAND_IN_SOURCE } from 'audio-engine/testing/standInReport';

import { device } from './device';
import { copyFile, createFile } from './standInFiles';

const gate = device.gate();

export const appEngine = Object.assign(new StandInEngine(copyFile), {
  warmUp: () => {},
  synthesize: (output: string) => createFile(output, STAND_IN_SOURCE.sizeBytes),
  /** Analysis calls for these repairs. */
  repairs: [] as RepairId[],
});

const analyze = appEngine.analyze.bind(appEngine);
appEngine.analyze = async (...args) => {
  const report = await analyze(...args);
  return {
    ...report,
    issues: [...report.issues, ...appEngine.repairs.map((repair) => ({ ...report.issues[0], repair }))],
  };
};

for (const call of ['probe', 'analyze', 'render', 'renderExcerpt', 'copyPlayable', 'encode', 'measure'] as const) {
  const run = appEngine[call].bind(appEngine) as (...args: unknown[]) => Promise<never>;
  appEngine[call] = async (...args: unknown[]) => {
    await gate(`engine ${call}`);
    return run(...args);
  };
}
