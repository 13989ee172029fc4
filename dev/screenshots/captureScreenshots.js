/** npm run screenshots -- [<scene pattern>…] [--variant <pattern>] */
import { parseArgs } from 'node:util';
import { ports, TEST_PORT_OFFSET } from '../../test/support/environment.js';
import { getLoopbackUrl } from '../ports.js';
import { findChromium } from '../processes/prerequisites.js';
import { runPackageCommand } from '../processes/runPackageCommand.js';
import { runCommand, shutDown } from '../processes/shutdown.js';
import { startBackend } from '../processes/startBackend.js';
import { selectVariants } from './variants.js';

const isBackendRunning = () =>
  fetch(`${getLoopbackUrl(ports.fakes)}/mail`).then(
    response => response.ok,
    () => false,
  );

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { variant: { type: 'string' } },
    allowPositionals: true,
  });
  selectVariants(values.variant);
  findChromium();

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
