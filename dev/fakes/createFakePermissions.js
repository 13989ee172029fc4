const REQUESTABLE_STATUSES = ['notAsked', 'denied'];
const INITIAL_STATUS_BY_NAME = { exactAlarms: 'granted' };

/** A permission starts as notAsked, and a request grants it unless `setRequestResult` is used. */
export const createFakePermissions = (statusByName = new Map()) => {
  const requestResultByName = new Map();
  const getStatus = name => statusByName.get(name) ?? INITIAL_STATUS_BY_NAME[name] ?? 'notAsked';

  const permissions = {
    check: async name => getStatus(name),
    request: async name => {
      permissions.requestedNames.push(name);
      if (REQUESTABLE_STATUSES.includes(getStatus(name))) {
        statusByName.set(name, requestResultByName.get(name) ?? 'granted');
      }
      return getStatus(name);
    },
    openSettings: async () => {
      permissions.openSettingsCount += 1;
    },
    requestedNames: [],
    openSettingsCount: 0,
    getStatus,
    setStatus: (name, status) => {
      statusByName.set(name, status);
    },
    setRequestResult: (name, status) => {
      requestResultByName.set(name, status);
    },
  };
  return permissions;
};
