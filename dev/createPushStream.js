const RETRY_DELAY_MS = 1000;

/**
 * Receives the pushes that the fake gateway accepts for `token` after `subscribe` is called. It
 * uses long polling, since React Native has no EventSource.
 */
export const createPushStream = ({ url, token }) => ({
  subscribe: listener => {
    const abortController = new AbortController();
    const { signal } = abortController;

    const pollPushes = async cursor => {
      try {
        const query = `token=${encodeURIComponent(token)}&cursor=${cursor}`;
        const page = await (await fetch(`${url}/pushes/stream?${query}`, { signal })).json();
        page.pushes.forEach(({ title, body, data }) => listener({ title, body, data }));
        pollPushes(page.cursor);
      } catch {
        if (!signal.aborted) {
          setTimeout(() => pollPushes(cursor), RETRY_DELAY_MS);
        }
      }
    };

    pollPushes('');
    return () => abortController.abort();
  },
});
