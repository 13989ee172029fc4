/** The statuses after 'sent', in the order in which a message reaches them. */
export const RECEIPT_STEPS = [
  { status: 'delivered', fieldName: 'deliveredAt' },
  { status: 'seen', fieldName: 'seenAt' },
  { status: 'opened', fieldName: 'revealedAt' },
];

/** Returns the furthest status that any of the recipients' `receipts` has reached. */
export const getDeliveryStatus = receipts =>
  RECEIPT_STEPS.findLast(({ fieldName }) => receipts.some(receipt => receipt[fieldName]))?.status ??
  'sent';
