import { fork } from 'node:child_process';
import { openSync } from 'node:fs';
import path from 'node:path';
import { getPorts } from '../ports.js';
import { getAdminEnvironment } from './environment.js';
import { getStateDirectory, resolveFromRoot } from './paths.js';

/** Runs the unlock job and the other scheduled functions until this process exits. */
export const startScheduledJobs = portOffset => {
  const logPath = path.join(getStateDirectory(portOffset), 'scheduled-jobs.log');
  const logDescriptor = openSync(logPath, 'a');
  fork(resolveFromRoot('dev', 'functions', 'runScheduledJobs.js'), {
    env: {
      ...process.env,
      ...getAdminEnvironment(getPorts(portOffset)),
      TILLTHEN_PORT_OFFSET: String(portOffset),
    },
    stdio: ['ignore', logDescriptor, logDescriptor, 'ipc'],
  }).once('exit', exitCode => {
    if (exitCode) {
      console.error(`The scheduled jobs stopped with exit code ${exitCode}: see ${logPath}`);
    }
  });
};
