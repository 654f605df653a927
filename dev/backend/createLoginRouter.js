import '../useEmulators.js';
import { Router } from 'express';
import { createSession, ensureAccount } from '../../functions/src/signIn/sessions.js';
import { DEMO_PEOPLE } from '../demo/people.js';

/** The dev page's test logins: a session for any address, without the mailed code. */
export function createLoginRouter() {
  return Router()
    .get('/', (request, response) => response.json(Object.values(DEMO_PEOPLE)))
    .post('/', async (request, response) => {
      const account = await ensureAccount(request.query.email);
      response.json(await createSession(account.id, 'Browser preview'));
    });
}
