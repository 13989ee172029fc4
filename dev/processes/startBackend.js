import { getPorts } from '../ports.js';
import { startFakeServers } from '../servers/startFakeServers.js';
import { getAdminEnvironment } from './environment.js';
import { assertEmulatorPrerequisites, assertPortsAreFree } from './prerequisites.js';
import { startEmulators } from './startEmulators.js';

/** Starts the fake servers and the emulators, and points this process's Admin SDK at them. */
export const startBackend = async (portOffset, { additionalRoutes, hasSingleWorker } = {}) => {
  const ports = getPorts(portOffset);
  assertEmulatorPrerequisites();
  await assertPortsAreFree(ports);
  await startFakeServers(ports, additionalRoutes);
  const logPath = await startEmulators(portOffset, { hasSingleWorker });
  Object.assign(process.env, getAdminEnvironment(ports));
  return { logPath };
};
