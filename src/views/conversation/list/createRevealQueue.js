import { compareMessages } from '../../../redux/messages/compareMessages';

export const REVEAL_STAGGER_MS = 250;

/** Starts reveals one after another, oldest message first. */
export const createRevealQueue = () => {
  const requests = new Set();
  let timer = null;

  const startNextReveal = () => {
    const [request] = [...requests].sort((first, second) =>
      compareMessages(first.message, second.message),
    );
    requests.delete(request);
    timer = request ? setTimeout(startNextReveal, REVEAL_STAGGER_MS) : null;
    request?.start();
  };

  return {
    /** Calls `start` when `message` is first in the queue. Returns a function that cancels this. */
    enqueue: (message, start) => {
      const request = { message, start };
      requests.add(request);
      // The zero delay collects the requests of one render before they are ordered.
      timer ??= setTimeout(startNextReveal, 0);
      return () => requests.delete(request);
    },
  };
};
