const REQUIRED_KEYS = [
  'firebaseApiKey',
  'firebaseAppId',
  'firebaseProjectId',
  'operatorName',
  'operatorEmail',
];

/** Converts the content of release.config.json to the options of createNativeServices. */
export const parseReleaseConfig = values => {
  const missingKeys = REQUIRED_KEYS.filter(key => !values[key]?.trim());
  if (missingKeys.length > 0) {
    throw new Error(`release.config.json has no value for ${missingKeys.join(', ')}`);
  }

  return {
    firebaseOptions: {
      apiKey: values.firebaseApiKey,
      appId: values.firebaseAppId,
      projectId: values.firebaseProjectId,
    },
    config: { operatorName: values.operatorName, operatorEmail: values.operatorEmail },
  };
};
