import { WEB_ORIGIN } from '../../dev/environment.js';

/** The payloads that were sent to `user`, newest first. */
export async function listPushes(user) {
  const pushes = await (await fetch(`${WEB_ORIGIN}/dev/pushes`)).json();
  return pushes.filter(push => push.uid === user.uid).map(push => push.payload);
}
