/** Expects the callable's `response` promise to reject with `details.reason`. */
export const expectRefusal = (response, reason) =>
  expect(response).rejects.toMatchObject({ details: { reason } });

/** Returns the sorted outcomes of concurrent calls: 'ok', or the reason of a refusal. */
export const getOutcomes = async responses =>
  (await Promise.allSettled(responses))
    .map(({ status, reason: error }) => (status === 'fulfilled' ? 'ok' : error.details?.reason))
    .sort();
