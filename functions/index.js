import { setGlobalOptions } from 'firebase-functions/options';
import { createFunctions } from './src/createFunctions.js';
import { createSmtpMailer } from './src/mail/createSmtpMailer.js';

setGlobalOptions({ region: 'asia-south1' });

export const api = createFunctions({
  mailer: createSmtpMailer({ url: process.env.SMTP_URL, from: process.env.MAIL_FROM }),
});
