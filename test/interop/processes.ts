import { execFile, spawn } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** Debian's python3-pymodbus is installed for the system interpreter only. */
const PYTHON_PATH = process.env.PYTHON ?? '/usr/bin/python3';

type StopProcess = () => Promise<void>;

/** Resolves once the process has printed readyText, and rejects with its output if it exits first. */
async function startProcess(
  command: string,
  commandArguments: string[],
  readyText: string,
): Promise<StopProcess> {
  const child = spawn(command, commandArguments);
  const childClose = new Promise((resolve) => child.on('close', resolve));
  await new Promise<void>((resolve, reject) => {
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        if (output.includes(readyText)) {
          resolve();
        }
      });
    }
    child.on('error', reject);
    child.on('close', (status) => reject(new Error(`${command} exited with ${status}: ${output}`)));
  });
  return async () => {
    child.kill();
    await childClose;
  };
}

/** Starts two connected pseudo-terminals. The bytes of both directions are also written to tapPath. */
export async function startSocatPair(tapPath?: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'twinlead-'));
  const masterPath = path.join(directory, 'master');
  const slavePath = path.join(directory, 'slave');
  const addresses = [masterPath, slavePath].map((link) => `pty,raw,echo=0,link=${link}`);
  const tapOptions = tapPath ? ['-r', tapPath, '-R', tapPath] : [];
  const stopProcess = await startProcess(
    'socat',
    ['-d', '-d', ...tapOptions, ...addresses],
    'data transfer loop',
  );
  const stopPair = async () => {
    await stopProcess();
    await rm(directory, { recursive: true });
  };
  return { masterPath, slavePath, stopPair };
}

/** Starts slave 1 on portPath; pymodbus_slave.py defines its values. */
export function startPymodbusSlave(portPath: string, framing = 'rtu'): Promise<StopProcess> {
  return startProcess(
    PYTHON_PATH,
    [path.join(__dirname, 'pymodbus_slave.py'), portPath, framing],
    'ready\n',
  );
}

/** Runs one mbpoll request at 9600 8N1 with zero-based addresses. Resolves to its output, also after a Modbus failure. */
export function runMbpoll(portPath: string, options: string, values: number[] = []) {
  const commandArguments = `-m rtu -b 9600 -P none -0 -1 ${options}`.split(' ');
  return new Promise<string>((resolve, reject) => {
    execFile(
      'mbpoll',
      [...commandArguments, portPath, ...values.map(String)],
      (error, stdout, stderr) =>
        error?.code === 'ENOENT' ? reject(error) : resolve(stdout + stderr),
    );
  });
}

/** Starts the app's own slave through the headless runner. */
export function startHeadlessSlave(serveArguments: string[]): Promise<StopProcess> {
  const runnerPath = path.join(__dirname, '../../dev/headless/index.ts');
  return startProcess(
    process.execPath,
    ['--require', 'tsx/cjs', runnerPath, 'serve', ...serveArguments],
    '{"status":"ready"}',
  );
}

/** Resolves to what pymodbus_master.py has read. */
export async function runPymodbusMaster(portPath: string, framing: string) {
  const scriptPath = path.join(__dirname, 'pymodbus_master.py');
  const { stdout } = await promisify(execFile)(PYTHON_PATH, [scriptPath, portPath, framing]);
  return JSON.parse(stdout);
}
