import { spawn } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { getPorts, HOST, PROJECT_ID } from '../ports.js';
import { getCliEnvironment } from './environment.js';
import { getStateDirectory, resolveFromRoot, ROOT_DIRECTORY } from './paths.js';
import { shutDownWithError, trackProcess } from './shutdown.js';

const START_TIMEOUT_MS = 300000;
const READY_PATTERN = /All emulators ready/;
const LOAD_FAILURE_PATTERN = /Failed to load function definition/;

const writeJson = (filePath, value) => {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, JSON.stringify(value, null, 2));
};

/** Writes firebase.dev.json with `ports` added, and CLI settings that turn off its requests. */
const writeConfiguration = (stateDirectory, ports) => {
  const base = JSON.parse(fs.readFileSync(resolveFromRoot('firebase.dev.json'), 'utf8'));
  const emulators = { ...base.emulators };
  for (const name of ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks']) {
    emulators[name] = { host: HOST, port: ports[name] };
  }
  emulators.firestore.websocketPort = ports.firestoreWebSocket;

  const functionsSource = path.relative(stateDirectory, resolveFromRoot(base.functions.source));
  writeJson(path.join(stateDirectory, 'firebase.json'), {
    firestore: { rules: resolveFromRoot(base.firestore.rules) },
    functions: { ...base.functions, source: functionsSource },
    emulators,
  });
  writeJson(path.join(stateDirectory, 'configstore', 'firebase-tools.json'), {
    usage: false,
    motd: { fetched: Date.now() },
  });
};

/**
 * Starts the Auth, Firestore and Functions emulators, and resolves to the path of their log.
 *
 * The emulator starts a process (2 s, 150 MB) for each function and each concurrent call.
 * `hasSingleWorker` selects its debug mode instead, where one process runs all calls in sequence.
 * Under load, that mode can deliver a call to the previous call's function.
 */
export const startEmulators = (portOffset, { hasSingleWorker }) => {
  const ports = getPorts(portOffset);
  const stateDirectory = getStateDirectory(portOffset);
  fs.rmSync(stateDirectory, { recursive: true, force: true });
  fs.mkdirSync(stateDirectory, { recursive: true });
  writeConfiguration(stateDirectory, ports);

  const cliProcess = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      ...(hasSingleWorker ? [`--inspect-functions=${ports.inspector}`] : []),
    ],
    {
      cwd: stateDirectory,
      env: { ...process.env, ...getCliEnvironment({ portOffset, ports, stateDirectory }) },
      stdio: ['ignore', 'pipe', 'pipe'],
      // Ctrl-C then reaches the CLI once, from `shutDown`. A second signal skips its clean-up.
      detached: true,
    },
  );
  trackProcess(cliProcess);

  const logPath = path.join(stateDirectory, 'emulators.log');
  const logStream = fs.createWriteStream(logPath);
  cliProcess.stdout.pipe(logStream, { end: false });
  cliProcess.stderr.pipe(logStream, { end: false });

  const displayedLogPath = path.relative(ROOT_DIRECTORY, logPath);
  const createError = cause => new Error(`${cause}: see ${displayedLogPath}`);
  cliProcess.once('exit', () => shutDownWithError(createError('The emulators stopped')));

  return new Promise((resolve, reject) => {
    setTimeout(() => reject(createError('The emulators did not start in time')), START_TIMEOUT_MS);
    createInterface({ input: cliProcess.stdout }).on('line', line => {
      if (LOAD_FAILURE_PATTERN.test(line)) {
        reject(createError('The functions failed to load'));
      } else if (READY_PATTERN.test(line)) {
        resolve(displayedLogPath);
      }
    });
  });
};

/** The emulator watches only the dev entry, so a change in functions/ is forwarded to that file. */
export const reloadFunctionsOnChange = () => {
  const entryPath = resolveFromRoot('dev', 'functions', 'index.cjs');
  fs.watch(resolveFromRoot('functions'), { recursive: true }, () =>
    fs.utimesSync(entryPath, new Date(), new Date()),
  ).on('error', error => console.error(`Watching functions/ failed: ${error.message}`));
};
