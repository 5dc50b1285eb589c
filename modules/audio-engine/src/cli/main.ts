// The `wash` command. docs/wash-command.md has its contract.
import { runJob } from './jobs';
import { toJson } from './json';
import { parseOptions, USAGE } from './options';
import { toText } from './text';
import { createNodeEngine } from '../node/nodeEngine';

const EXIT = { success: 0, failedVerification: 1, refusal: 2 };

/** npm runs a script from the project's root, and says where the user was. */
function userFolder(): string {
  return (process.env.npm_lifecycle_event === 'wash' && process.env.INIT_CWD) || process.cwd();
}

async function main(): Promise<number> {
  const options = parseOptions(process.argv.slice(2), userFolder());
  if (!options) {
    console.log(USAGE);
    return EXIT.success;
  }
  // Stopping through the engine leaves no half-written file.
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop.abort());
  const outcome = await runJob(createNodeEngine(), options, { signal: stop.signal });
  console.log((options.json ? toJson : toText)(outcome, options));
  return outcome.verification?.overall === 'fail' ? EXIT.failedVerification : EXIT.success;
}

process.exitCode = await main().catch((error: Error) => {
  console.error(`wash: ${error.message.replace(/\s+/g, ' ')}`);
  return EXIT.refusal;
});
