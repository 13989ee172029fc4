const LOCAL_URL_PATTERN = /^(data|blob):/;
// The preview's content security policy refuses this scheme, which the caller sees as a network error.
const UNREACHABLE_URL = 'offline:';

/** While `network` is offline, this frame's requests fail and its open responses are aborted. */
export const blockRequestsWhileOffline = network => {
  let connection = null;
  network.subscribe(isOnline => {
    if (isOnline) {
      connection ??= new AbortController();
    } else {
      connection?.abort(new TypeError('Network request failed'));
      connection = null;
    }
  });

  const systemFetch = window.fetch;
  window.fetch = async (resource, options) => {
    const request = new Request(resource, options);
    if (LOCAL_URL_PATTERN.test(request.url)) {
      return systemFetch(request);
    }
    if (!connection) {
      throw new TypeError('Network request failed');
    }
    return systemFetch(request, { signal: AbortSignal.any([request.signal, connection.signal]) });
  };

  // Firestore receives with fetch, and sends with XMLHttpRequest.
  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method, url, ...options) {
      super.open(method, connection ? url : UNREACHABLE_URL, ...options);
    }
  };
};
