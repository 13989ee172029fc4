import './src/native/polyfills';

import releaseConfig from './release.config.json';
import { createNativeServices } from './src/native/createNativeServices';
import { parseReleaseConfig } from './src/native/parseReleaseConfig';
import { registerApp } from './src/native/registerApp';

registerApp(createNativeServices(parseReleaseConfig(releaseConfig)));
