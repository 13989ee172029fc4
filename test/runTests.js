/**
 * npm test                 every suite, except the tests tagged @realtime
 * npm test -- <filter>…    the test files whose paths match a filter
 * npm test -- --realtime   only the tests tagged @realtime, which wait for a real lock
 * npm test -- --serve      keeps the backend running, for `npx jest` and `npx playwright test`;
 *                          add --single-worker unless a test needs concurrent function calls
 */
import fs from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getLoopbackUrl } from '../dev/ports.js';
import { resolveFromRoot } from '../dev/processes/paths.js';
import { findChromium } from '../dev/processes/prerequisites.js';
import { runPackageCommand } from '../dev/processes/runPackageCommand.js';
import { runCommand, shutDown } from '../dev/processes/shutdown.js';
import { startBackend } from '../dev/processes/startBackend.js';
import { reloadFunctionsOnChange } from '../dev/processes/startEmulators.js';
import { ports, PROJECT_ID, TEST_PORT_OFFSET } from './support/environment.js';

const BACKEND_FILE_PATTERN = /^test\/(acceptance|adapters|functions|rules)\//;
const REPORT_PATH = resolveFromRoot('.cache', `test-report-${TEST_PORT_OFFSET}.json`);

const listTestFiles = filters =>
  fs
    .readdirSync(resolveFromRoot('test'), { recursive: true })
    .map(file => `test/${file}`)
    .filter(file => /\.(test|spec)\.js$/.test(file))
    .filter(file => filters.length === 0 || filters.some(filter => new RegExp(filter).test(file)));

/** A runner that fails without a failed test, as after a crash, counts as one failure. */
const runSuite = async ({ args, env, getCounts }) => {
  fs.mkdirSync(path.dirname(REPORT_PATH), { recursive: true });
  fs.rmSync(REPORT_PATH, { force: true });
  const exitCode = await runPackageCommand(args, env);

  const { passedCount = 0, failedCount = 0 } = fs.existsSync(REPORT_PATH)
    ? getCounts(JSON.parse(fs.readFileSync(REPORT_PATH, 'utf8')))
    : {};
  return { passedCount, failedCount: exitCode === 0 ? failedCount : Math.max(failedCount, 1) };
};

const runJest = files =>
  runSuite({
    args: [
      'jest',
      `--maxWorkers=${Math.min(availableParallelism(), 3)}`,
      '--json',
      `--outputFile=${REPORT_PATH}`,
      '--runTestsByPath',
      ...files,
    ],
    getCounts: report => ({
      passedCount: report.numPassedTests,
      failedCount: report.numFailedTests + report.numRuntimeErrorTestSuites,
    }),
  });

const runPlaywright = (files, isRealtime) =>
  runSuite({
    args: ['playwright', 'test', '--reporter=list,json', '--pass-with-no-tests', ...files],
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_PATH, TILLTHEN_TEST_REALTIME: isRealtime && '1' },
    getCounts: ({ stats }) => ({ passedCount: stats.expected, failedCount: stats.unexpected }),
  });

// The emulator has no indexes, so the documents that Jest leaves would slow every listener.
const clearFirestore = () =>
  fetch(
    `${getLoopbackUrl(ports.firestore)}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`,
    { method: 'DELETE' },
  );

const runTests = async (filters, isRealtime) => {
  const files = listTestFiles(filters);
  const jestFiles = isRealtime ? [] : files.filter(file => file.endsWith('.test.js'));
  const playwrightFiles = files.filter(file => file.endsWith('.spec.js'));
  if (files.length === 0) {
    throw new Error(`No test file matches ${filters.join(', ')}.`);
  }
  if (playwrightFiles.length > 0) {
    findChromium();
  }
  if (files.some(file => BACKEND_FILE_PATTERN.test(file))) {
    console.log('Starting the emulators…');
    // The realtime tests make few calls, and run beside the other checks in CI.
    await startBackend(TEST_PORT_OFFSET, { hasSingleWorker: isRealtime });
  }

  const results = [];
  if (jestFiles.length > 0) {
    results.push(await runJest(jestFiles));
  }
  if (playwrightFiles.length > 0) {
    await clearFirestore();
    results.push(await runPlaywright(playwrightFiles, isRealtime));
  }

  const sumCounts = name => results.reduce((sum, result) => sum + result[name], 0);
  console.log(`\n${sumCounts('passedCount')} passed, ${sumCounts('failedCount')} failed`);
  await shutDown(sumCounts('failedCount') === 0 ? 0 : 1);
};

const serveBackend = async hasSingleWorker => {
  const { logPath } = await startBackend(TEST_PORT_OFFSET, { hasSingleWorker });
  reloadFunctionsOnChange();
  console.log(`Ready (pid ${process.pid}). Function logs are in ${logPath}.`);
};

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: {
      realtime: { type: 'boolean' },
      serve: { type: 'boolean' },
      'single-worker': { type: 'boolean' },
    },
    allowPositionals: true,
  });
  await (values.serve
    ? serveBackend(values['single-worker'])
    : runTests(positionals, values.realtime));
});
