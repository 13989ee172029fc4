import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { HOST } from '../ports.js';

// The headless shell comes first: it opens a browser context with a quarter of the CPU time.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const findCommand = command =>
  process.env.PATH.split(path.delimiter)
    .map(directory => path.join(directory, command))
    .find(existsSync);

export const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findCommand).find(Boolean);
  if (!executablePath || !existsSync(executablePath)) {
    throw new Error('Chromium was not found: put chromium on PATH, or set CHROMIUM_PATH.');
  }
  return executablePath;
};

export const assertEmulatorPrerequisites = () => {
  if (!process.features.require_module) {
    throw new Error(`Node 20.19+ or 22.12+ is required, found ${process.version}.`);
  }
  if (!findCommand('firebase')) {
    throw new Error('firebase is not on PATH: install the Firebase CLI, version 14.');
  }
  if (!findCommand('java')) {
    throw new Error('java is not on PATH: the Firestore emulator needs Java 17 or later.');
  }
};

export const assertPortsAreFree = async ports => {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, HOST);
    await once(server, 'listening').catch(({ code }) => {
      throw new Error(
        `Port ${port} (${name}) is unavailable (${code}): free it, or set TILLTHEN_PORT_OFFSET.`,
      );
    });
    await once(server.close(), 'close');
  }
};
