/** npm run screenshots -- [<scene pattern>…] [--variant <pattern>] */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ports, TEST_PORT_OFFSET } from '../../test/support/environment.js';
import { getLoopbackUrl } from '../ports.js';
import { resolveFromRoot } from '../processes/paths.js';
import { findChromium } from '../processes/prerequisites.js';
import { runPackageCommand } from '../processes/runPackageCommand.js';
import { runCommand, shutDown, trackProcess } from '../processes/shutdown.js';
import { startBackend } from '../processes/startBackend.js';
import { selectVariants } from './variants.js';

const isBackendRunning = () =>
  fetch(`${getLoopbackUrl(ports.fakes)}/mail`).then(
    response => response.ok,
    () => false,
  );

// The Firestore emulator slows down over many scenes, so each feature gets a backend of its own.
const captureEachFeature = async () => {
  const exitCodes = [];
  for (const file of readdirSync(resolveFromRoot('dev', 'screenshots', 'scenes'))) {
    const args = [...process.argv.slice(1), `${path.basename(file, '.js')}/`];
    const childProcess = trackProcess(spawn(process.execPath, args, { stdio: 'inherit' }));
    const [exitCode] = await once(childProcess, 'exit');
    exitCodes.push(exitCode);
  }
  return exitCodes.every(exitCode => exitCode === 0) ? 0 : 1;
};

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { variant: { type: 'string' } },
    allowPositionals: true,
  });
  selectVariants(values.variant);
  findChromium();
  if (positionals.length === 0) {
    await shutDown(await captureEachFeature());
    return;
  }

  if (!(await isBackendRunning())) {
    console.log('Starting the emulators…');
    await startBackend(TEST_PORT_OFFSET, { hasSingleWorker: true });
  }
  // The pattern must match a scene's name, which follows the spec file's name in the test title.
  const grepPattern = `\\.spec\\.js .*(${positionals.join('|')})`;
  const exitCode = await runPackageCommand(
    ['playwright', 'test', '--config=dev/screenshots/playwright.config.js', '--grep', grepPattern],
    { TILLTHEN_SCREENSHOT_VARIANT: values.variant },
  );
  console.log('The pictures are in screenshots/.');
  await shutDown(exitCode);
});
