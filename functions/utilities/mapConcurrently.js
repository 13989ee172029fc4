/** Maps `items` in order, with at most `concurrency` calls of `mapItem` pending at a time. */
export const mapConcurrently = async (items, concurrency, mapItem) => {
  const results = [];
  const entries = items.entries();
  const runWorker = async () => {
    for (const [index, item] of entries) {
      results[index] = await mapItem(item);
    }
  };
  await Promise.all(Array.from({ length: Math.min(concurrency, items.length) }, runWorker));
  return results;
};
