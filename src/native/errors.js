/** An error whose `reason` the app translates. */
export const createDeviceError = (reason, message) => Object.assign(new Error(message), { reason });

export const createHttpError = (operation, status) =>
  Object.assign(new Error(`${operation} failed with HTTP status ${status}`), { status });
