import { createRoot } from 'react-dom/client';
import { callFakeServers } from './fakeServers.js';
import Preview from './Preview.js';

const startPreview = async () => {
  const { accounts } = await callFakeServers('GET', '/seed');

  // The emulators start empty and each seed has new uids, so older phone state is obsolete.
  if (localStorage.getItem('seedUid') !== accounts[0].uid) {
    localStorage.clear();
    localStorage.setItem('seedUid', accounts[0].uid);
  }
  createRoot(document.getElementById('root')).render(<Preview accounts={accounts} />);
};

startPreview();
