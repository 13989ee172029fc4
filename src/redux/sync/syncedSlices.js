import { conversationSettingsSlice } from '../conversations/conversationSettingsSlice';
import { conversationsSlice } from '../conversations/conversationsSlice';
import { blocksSlice } from '../friends/blocksSlice';
import { friendshipsSlice } from '../friends/friendshipsSlice';
import { pendingReceiptsSlice } from '../receipts/pendingReceiptsSlice';

export const SYNCED_SLICES = [
  blocksSlice,
  conversationSettingsSlice,
  conversationsSlice,
  friendshipsSlice,
  pendingReceiptsSlice,
];
