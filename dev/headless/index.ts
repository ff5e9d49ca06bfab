import { runIdentifyCommand } from './identify';
import { runImportCommand } from './import';
import { runPollCommand } from './poll';
import { runScanCommand } from './scan';
import { runSendCommand } from './send';
import { runServeCommand } from './serve';

/** A command receives the arguments after its name. If it rejects, the exit status is 1. */
const COMMANDS: Record<string, (args: string[]) => Promise<void>> = {
  send: runSendCommand,
  poll: runPollCommand,
  scan: runScanCommand,
  identify: runIdentifyCommand,
  import: runImportCommand,
  serve: runServeCommand,
};

async function runCommandLine([name, ...args]: string[]): Promise<void> {
  if (!Object.hasOwn(COMMANDS, name)) {
    const names = Object.keys(COMMANDS).join('|');
    throw new Error(`usage: npm run -s headless -- ${names} [options]; see docs/headless.md`);
  }
  await COMMANDS[name](args);
}

runCommandLine(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
