import { systemClock } from '../../../functions/adapters/systemClock.js';
import { createFunctions } from '../../../functions/createFunctions.js';
import { createServices } from './fakeServices.js';

const cloudFunctions = createFunctions({
  ...createServices(systemClock),
  mailer: { send: async () => {} },
});

/** Runs a callable in this process, on the test file's own project, where no trigger fires. */
export const callHandler = ({ uid }, name, data) =>
  cloudFunctions[name].run({ auth: { uid, token: { auth_time: 0 } }, data });
