/**
 * Injected failures. Each applies to one service and to the push tokens, mail addresses or object
 * keys that start with its `prefix`, so that parallel tests do not affect each other.
 */
export const createFailures = () => {
  let failures = [];

  const consume = (service, target) => {
    const failure = failures.find(
      candidate =>
        candidate.service === service && candidate.count > 0 && target.startsWith(candidate.prefix),
    );
    if (!failure) {
      return null;
    }
    failure.count -= 1;
    return { status: failure.status };
  };

  const routes = {
    'POST /failures': ({ query: { service, prefix, status = 503, count = Infinity } }) => {
      if (!prefix) {
        return { status: 400 };
      }
      failures.push({ service, prefix, status: Number(status), count: Number(count) });
      return { status: 204 };
    },
    'DELETE /failures': ({ query }) => {
      failures = failures.filter(failure => failure.prefix !== query.prefix);
      return { status: 204 };
    },
  };
  return { consume, routes };
};
