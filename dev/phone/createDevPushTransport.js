import { v4 as createUuid } from 'uuid';

import { createPushStream } from '../createPushStream.js';

const TOKEN_KEY = 'devPushToken';

const loadToken = async storage => {
  const token = (await storage.getItem(TOKEN_KEY)) ?? `dev-phone-${createUuid()}`;
  await storage.setItem(TOKEN_KEY, token);
  return token;
};

/** Receives pushes from the fake gateway at `url` for as long as JavaScript runs. */
export const createDevPushTransport = ({ url, storage }) => {
  const tokenPromise = loadToken(storage);

  return {
    register: () => tokenPromise,

    onMessage: listener => {
      const subscription = tokenPromise.then(token =>
        createPushStream({ url, token }).subscribe(listener),
      );
      return () => {
        subscription.then(unsubscribe => unsubscribe());
      };
    },
  };
};
