import { useEffect, useState } from 'react';
import { getLoopbackUrl, getPorts } from '../../ports.js';

const POLL_INTERVAL_MS = 1000;

export const callFakeServers = async (method, path) =>
  (await fetch(getLoopbackUrl(getPorts().fakes) + path, { method })).json();

/** Polls a list of recorded pushes or mails. It is empty while the servers are unreachable. */
export const useRecords = path => {
  const [records, setRecords] = useState([]);
  useEffect(() => {
    const loadRecords = () => callFakeServers('GET', path).then(setRecords, () => setRecords([]));
    const timer = setInterval(loadRecords, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return records;
};
