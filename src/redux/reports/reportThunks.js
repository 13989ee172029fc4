/** `report` is `{ userId, conversationId?, messageId?, category, comment }`. */
export const createReport =
  report =>
  (_dispatch, _getState, { callFunction }) =>
    callFunction('createReport', report);
