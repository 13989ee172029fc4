export const OPERATOR_NAME = 'Tillthen';
export const OPERATOR_EMAIL = 'support@tillthen.example';
export const PUSH_GATEWAY_SECRET = 'dev-push-gateway-secret';
