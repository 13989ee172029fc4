import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const resolveFromRoot = (...segments) => path.join(ROOT_DIRECTORY, ...segments);

/** Holds the generated configuration and the logs of the backend at `portOffset`. */
export const getStateDirectory = portOffset => resolveFromRoot('.cache', `emulators-${portOffset}`);
