export const markReceiptsDelivered = () => () => () => {};
