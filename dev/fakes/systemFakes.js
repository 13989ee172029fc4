import { createEmitter } from './createEmitter.js';

/** A value that is reported to each listener when it subscribes and on every change. */
const createObservable = initialValue => {
  const emitter = createEmitter();
  let currentValue = initialValue;
  return {
    subscribe: listener => {
      listener(currentValue);
      return emitter.subscribe(listener);
    },
    getValue: () => currentValue,
    setValue: value => {
      currentValue = value;
      emitter.emit(value);
    },
  };
};

export const createFakeNetwork = (isOnline = true) => {
  const { subscribe, getValue, setValue } = createObservable(isOnline);
  return { subscribe, isOnline: getValue, setOnline: setValue };
};

export const createFakeAppState = () => {
  const { subscribe, getValue, setValue } = createObservable(true);
  return {
    subscribe,
    delaySuspension: () => () => {},
    isForeground: getValue,
    setForeground: setValue,
  };
};

export const createFakeDevice = ({
  platform = 'ios',
  languageTags = ['en-GB'],
  uses24HourClock = true,
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
} = {}) => ({
  platform,
  getLanguageTags: () => languageTags,
  uses24HourClock: () => uses24HourClock,
  getTimeZone: () => timeZone,
});

export const createFakeLayoutDirection = ({ direction = 'ltr', onRestart } = {}) => {
  const requestedDirections = [];
  return {
    getDirection: () => direction,
    restartWithDirection: nextDirection => {
      requestedDirections.push(nextDirection);
      onRestart?.(nextDirection);
    },
    requestedDirections,
  };
};

export const createFakeClipboard = () => {
  const copiedTexts = [];
  return { setText: text => copiedTexts.push(text), copiedTexts };
};

export const createFakeHaptics = () => {
  const triggeredTypes = [];
  return { trigger: type => triggeredTypes.push(type), triggeredTypes };
};

export const createFakeSharing = () => {
  const sharedTexts = [];
  return { shareText: async text => sharedTexts.push(text), sharedTexts };
};

export const createFakeLinks = (initialUrl = null) => {
  const { subscribe, emit } = createEmitter();
  const openedUrls = [];
  return {
    getInitialUrl: async () => initialUrl,
    subscribe,
    openUrl: async url => openedUrls.push(url),
    openedUrls,
    receiveUrl: emit,
  };
};
