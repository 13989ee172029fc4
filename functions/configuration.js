import { defineSecret, defineString } from 'firebase-functions/params';

const PARAMETERS = {
  s3Endpoint: defineString('S3_ENDPOINT', { description: 'https:// address of the S3 server' }),
  s3Region: defineString('S3_REGION', { description: 'Region of the bucket, such as us-east-1' }),
  s3Bucket: defineString('S3_BUCKET', { description: 'Name of the private media bucket' }),
  pushGatewayUrl: defineString('PUSH_GATEWAY_URL', {
    description: 'https:// address of the push gateway',
  }),
  smtpHost: defineString('SMTP_HOST', { description: 'Host name of the mail server' }),
  smtpPort: defineString('SMTP_PORT', {
    description: '465 for TLS, or a STARTTLS port such as 587',
  }),
  smtpUser: defineString('SMTP_USER', { description: 'User name on the mail server' }),
  mailFrom: defineString('MAIL_FROM', { description: 'Sender address of all mail' }),
  operatorEmail: defineString('OPERATOR_EMAIL', { description: 'Address that receives reports' }),
};

export const SECRETS = {
  s3AccessKey: defineSecret('S3_ACCESS_KEY'),
  s3SecretKey: defineSecret('S3_SECRET_KEY'),
  pushGatewaySecret: defineSecret('PUSH_GATEWAY_SECRET'),
  smtpPassword: defineSecret('SMTP_PASSWORD'),
};

const readValue = parameter => {
  const value = parameter.value();
  if (!value) {
    throw new Error(`${parameter.name} is not set`);
  }
  return value;
};

const readHttpsUrl = parameter => {
  const value = readValue(parameter);
  if (!URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Error(`${parameter.name} must be an https:// address`);
  }
  return value;
};

const readPort = parameter => {
  const value = readValue(parameter);
  if (!/^\d{1,5}$/.test(value)) {
    throw new Error(`${parameter.name} must be a port number, received ${value}`);
  }
  return Number(value);
};

/**
 * Returns each adapter's settings, and throws an error that names a missing or invalid value.
 * Values exist only at run time, not while the CLI loads the functions to deploy them.
 */
export const readConfiguration = () => ({
  objectStore: {
    endpoint: readHttpsUrl(PARAMETERS.s3Endpoint),
    region: readValue(PARAMETERS.s3Region),
    bucket: readValue(PARAMETERS.s3Bucket),
    accessKey: readValue(SECRETS.s3AccessKey),
    secretKey: readValue(SECRETS.s3SecretKey),
  },
  pushSender: {
    url: readHttpsUrl(PARAMETERS.pushGatewayUrl),
    secret: readValue(SECRETS.pushGatewaySecret),
  },
  mailer: {
    // Nodemailer uses implicit TLS on port 465. On other ports, requireTLS demands STARTTLS.
    transportOptions: {
      host: readValue(PARAMETERS.smtpHost),
      port: readPort(PARAMETERS.smtpPort),
      requireTLS: true,
      auth: { user: readValue(PARAMETERS.smtpUser), pass: readValue(SECRETS.smtpPassword) },
    },
    senderAddress: readValue(PARAMETERS.mailFrom),
    operatorAddress: readValue(PARAMETERS.operatorEmail),
  },
});
