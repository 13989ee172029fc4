/**
 * npm test                 every suite
 * npm test -- <filter>…    the test files whose paths match
 * npm test -- --serve      keeps the backend running, for `npx jest`
 */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { runCommand, shutDown, trackProcess } from '../dev/processes/shutdown.js';
import { startBackend } from '../dev/processes/startBackend.js';
import { reloadFunctionsOnChange } from '../dev/processes/startEmulators.js';
import { TEST_PORT_OFFSET } from './support/environment.js';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { serve: { type: 'boolean' } },
    allowPositionals: true,
  });
  const { logPath } = await startBackend(TEST_PORT_OFFSET);
  if (values.serve) {
    reloadFunctionsOnChange();
    console.log(`Ready (pid ${process.pid}). Function logs: ${logPath}`);
    return;
  }
  const [exitCode] = await once(
    trackProcess(spawn('npx', ['jest', ...positionals], { stdio: 'inherit' })),
    'exit',
  );
  await shutDown(exitCode);
});
