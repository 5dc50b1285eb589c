import { execFile } from 'node:child_process';
import { join } from 'node:path';

const project = join(import.meta.dirname, '../..');

export interface WashRun {
  status: number;
  stdout: string;
  stderr: string;
}

/** Runs the `wash` command through npm, as its users do, from `cwd`. */
export function wash(args: string[], cwd = project): Promise<WashRun> {
  return new Promise((resolve) => {
    execFile('npm', ['--prefix', project, 'run', '-s', 'wash', '--', ...args], { cwd }, (error, stdout, stderr) =>
      resolve({ status: error ? Number(error.code) : 0, stdout, stderr }),
    );
  });
}
