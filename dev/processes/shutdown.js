import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

const STOP_TIMEOUT_MS = 8000;

const childProcesses = new Set();
let shutdownPromise = null;

const listProcessTree = rootPid => {
  const rows = execFileSync('ps', ['-A', '-o', 'pid=', '-o', 'ppid='], { encoding: 'utf8' })
    .trim()
    .split('\n')
    .map(line => line.trim().split(/\s+/).map(Number));
  const listSubtree = pid => [
    pid,
    ...rows.filter(([, parentPid]) => parentPid === pid).flatMap(([child]) => listSubtree(child)),
  ];
  return listSubtree(rootPid);
};

const killProcess = pid => {
  try {
    process.kill(pid, 'SIGKILL');
  } catch (error) {
    if (error.code !== 'ESRCH') {
      throw error;
    }
  }
};

// The Firebase CLI starts Java in its own process group, so signaling one group is not enough.
const stopProcessTree = async childProcess => {
  const pids = listProcessTree(childProcess.pid);
  childProcess.kill('SIGINT');
  await Promise.race([once(childProcess, 'exit'), sleep(STOP_TIMEOUT_MS)]);
  pids.forEach(killProcess);
};

/** Makes `shutDown` stop `childProcess` and all of its descendants. */
export const trackProcess = childProcess => {
  childProcesses.add(childProcess);
  childProcess.once('exit', () => childProcesses.delete(childProcess));
  return childProcess;
};

const isShuttingDown = () => shutdownPromise !== null;

export const shutDown = exitCode => {
  shutdownPromise ??= Promise.all([...childProcesses].map(stopProcessTree)).finally(() =>
    process.exit(exitCode),
  );
  return shutdownPromise;
};

export const shutDownWithError = error => {
  if (!isShuttingDown()) {
    console.error(error.message);
  }
  return shutDown(1);
};

/** Runs `main`. A signal or an error stops every tracked process and then this one. */
export const runCommand = main => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => shutDown(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', error => shutDownWithError(new Error(error.stack)));
  main().catch(shutDownWithError);
};
