/** The document of a new conversation. A direct one has no `name` and no `adminId`. */
export const buildConversation = ({ type, name = null, adminId = null, memberIds, createdAt }) => ({
  type,
  name,
  adminId,
  memberIds,
  joinedAtByUserId: Object.fromEntries(memberIds.map(memberId => [memberId, createdAt.toMillis()])),
  isReadOnly: false,
  createdAt,
  lastMessageAt: createdAt,
  lastMessage: null,
});
