import { useEffect, useReducer, useRef, useState } from 'react';
import { clearNamespace, createStoredMap } from '../phone/createStoredMap.js';

/** The state of one phone's frame. `services` is null until its app has started. */
export const usePhone = ({ namespace, label, defaultLogin }) => {
  const panelState = createStoredMap(namespace, 'panel');
  const frameRef = useRef(null);
  const [services, setServices] = useState(null);
  const [, rerender] = useReducer(count => count + 1, 0);
  const parameters = panelState.get('parameters') ?? { login: defaultLogin, language: 'en-GB' };

  useEffect(() => {
    const frame = frameRef.current;
    const handleAppStart = () => setServices(frame.contentWindow.phone);
    frame.addEventListener('appstart', handleAppStart);
    return () => frame.removeEventListener('appstart', handleAppStart);
  }, []);

  const getUrl = values => `phone.html?${new URLSearchParams({ namespace, ...values })}`;
  const [initialUrl] = useState(getUrl(parameters));

  const stopApp = () => {
    setServices(null);
    return services?.removeListeners();
  };

  const restart = async () => {
    await stopApp();
    frameRef.current.contentWindow.location.reload();
  };

  // The old app is unloaded first, so that it cannot write to the cleared storage.
  const reinstall = async changes => {
    const frame = frameRef.current;
    const nextParameters = { ...parameters, ...changes };
    const installApp = () => {
      clearNamespace(namespace);
      panelState.set('parameters', nextParameters);
      frame.src = getUrl(nextParameters);
    };
    await stopApp();
    frame.addEventListener('load', installApp, { once: true });
    frame.src = 'about:blank';
  };

  return {
    label,
    frameRef,
    initialUrl,
    parameters,
    services,
    reinstall,
    restart,
    /** Applies `change` to the fakes, and renders their new state. */
    update: change => {
      change(services);
      rerender();
    },
  };
};
