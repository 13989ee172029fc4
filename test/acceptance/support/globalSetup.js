import { startScheduledJobs } from '../../../dev/processes/startScheduledJobs.js';
import { TEST_PORT_OFFSET } from '../../support/environment.js';

/** Only acceptance tests run with the jobs on a timer. Functions tests call the jobs themselves. */
const globalSetup = () => startScheduledJobs(TEST_PORT_OFFSET);

export default globalSetup;
