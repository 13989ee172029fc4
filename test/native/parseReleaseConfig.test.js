import releaseConfig from '../../release.config.json';
import { parseReleaseConfig } from '../../src/native/parseReleaseConfig';
import completeConfig from '../release/releaseConfig.fixture.json';

test('a complete configuration gives the Firebase options and the operator', () => {
  expect(parseReleaseConfig(completeConfig)).toEqual({
    firebaseOptions: { apiKey: 'test-api-key', appId: 'test-app-id', projectId: 'demo-tillthen' },
    config: { operatorName: 'Example Ltd', operatorEmail: 'help@example.com' },
  });
});

test('the error names every missing or blank value', () => {
  const values = { ...completeConfig, firebaseApiKey: undefined, operatorEmail: ' ' };

  expect(() => parseReleaseConfig(values)).toThrow(
    'release.config.json has no value for firebaseApiKey, operatorEmail',
  );
});

test('release.config.json lists every required key', () => {
  expect(Object.keys(releaseConfig)).toEqual(Object.keys(completeConfig));
});
