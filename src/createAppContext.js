import { createFunctionCaller } from './firebase/createFunctionCaller';
import { createMediaCache } from './media/createMediaCache';
import { createMediaStore } from './media/createMediaStore';
import { createStore } from './redux/createStore';
import { sessionRefused } from './redux/session/sessionSlice';
import { createI18n } from './text/createI18n';
import { getDeviceLanguage } from './text/languages';
import { createServerClock } from './time/createServerClock';
import { createTicker } from './time/createTicker';

/** Builds the long-lived objects of one app instance. Thunks receive them as `extra`. */
export const createAppContext = (services, overrides) => {
  const serverClock = createServerClock();
  const dependencies = {
    services,
    firebase: services.firebase,
    serverClock,
    ticker: createTicker(serverClock),
    callFunction: createFunctionCaller(services.firebase, serverClock, () =>
      store.dispatch(sessionRefused()),
    ),
    i18n: createI18n(getDeviceLanguage(services.device)),
    ...overrides,
  };
  const { files } = services;
  const mediaStore = createMediaStore({
    files,
    callFunction: dependencies.callFunction,
    serverClock,
  });
  const extra = {
    ...dependencies,
    mediaStore,
    mediaCache: createMediaCache({ files, mediaStore }),
  };
  const store = createStore(extra);
  return { ...extra, store };
};
