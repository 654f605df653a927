import { defineSecret, defineString } from 'firebase-functions/params';

export const region = defineString('FUNCTIONS_REGION', {
  default: 'asia-south1',
  description: 'Region of every function. It must match the region in app.json.',
});

const settings = [
  defineString('MAIL_FROM', { description: 'Sender of all mail, as `Name <address>`' }),
  defineString('SUPPORT_ADDRESS', { description: 'Address that receives support requests' }),
  defineString('S3_BUCKET_URL', { description: 'HTTPS address of the private media bucket' }),
  defineString('S3_REGION', { description: 'Region that S3 requests are signed for' }),
];

export const secrets = [
  defineSecret('SMTP_URL'),
  defineSecret('S3_ACCESS_KEY_ID'),
  defineSecret('S3_SECRET_ACCESS_KEY'),
];

/** Returns the values by name. They exist only at run time, not while a deployment lists the functions. */
export function readConfiguration() {
  const entries = [...settings, ...secrets].map(parameter => [parameter.name, parameter.value()]);
  const missingNames = entries.filter(([, value]) => !value).map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing configuration: ${missingNames.join(', ')}. See functions/.env.example.`,
    );
  }
  return Object.fromEntries(entries);
}
