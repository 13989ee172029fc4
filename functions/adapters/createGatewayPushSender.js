const DEFAULT_TIMEOUT_MS = 5000;
const HTTP_STATUS_GONE = 410;

/** A `pushSender` that posts each push to the operator's HTTP gateway. See docs/push.md. */
export const createGatewayPushSender = ({ url, secret, timeoutMs = DEFAULT_TIMEOUT_MS }) => ({
  /** Rejects with `error.isTokenInvalid` set when the gateway reports an invalid token. */
  send: async (token, title, body, data) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ token, title, body, data }),
      // A redirect could take the push to an address without TLS.
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw Object.assign(new Error(`the push gateway responded with status ${response.status}`), {
        isTokenInvalid: response.status === HTTP_STATUS_GONE,
      });
    }
  },
});
