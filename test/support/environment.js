import { getPortOffset, getPorts, HOST, PROJECT_ID } from '../../dev/ports.js';
import { getAdminEnvironment } from '../../dev/processes/environment.js';

/** Tests use their own ports, so that they can run beside `npm run dev`. */
export const TEST_PORT_OFFSET = getPortOffset() + 10000;
export const ports = getPorts(TEST_PORT_OFFSET);
export { HOST, PROJECT_ID };

Object.assign(process.env, getAdminEnvironment(ports));
