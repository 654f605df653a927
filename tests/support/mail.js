import { WEB_ORIGIN } from '../../dev/environment.js';

/** The mail that the local SMTP server received for `address`, newest first. */
export async function listMails(address) {
  return (await fetch(`${WEB_ORIGIN}/dev/mail?to=${encodeURIComponent(address)}`)).json();
}

export async function readSignInCode(address) {
  const [mail] = await listMails(address);
  return mail.subject.match(/\d{6}/)[0];
}
