import acceptanceConfig from '../../playwright.config.js';
import { resolveFromRoot, ROOT_DIRECTORY } from '../processes/paths.js';

export default {
  ...acceptanceConfig,
  testDir: '.',
  timeout: 300000,
  outputDir: resolveFromRoot(acceptanceConfig.outputDir),
  globalSetup: resolveFromRoot(acceptanceConfig.globalSetup),
  webServer: { ...acceptanceConfig.webServer, cwd: ROOT_DIRECTORY },
};
