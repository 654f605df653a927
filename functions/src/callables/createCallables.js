import { HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { mutationBatchSchema } from '../../domain/mutationBatch.js';
import { Refusal } from '../../domain/Refusal.js';
import { parseOrRefuse } from '../../domain/schemas.js';
import { commands } from '../commands.js';
import { applyMutationBatch } from '../mutations/applyMutationBatch.js';
import { runOrganizationTransaction } from '../mutations/runOrganizationTransaction.js';
import { authenticateCaller, authenticateSession } from './authenticate.js';

const commandRequestSchema = z.strictObject({
  name: z.enum(Object.keys(commands), 'Update Postreel to use this feature.'),
  payload: z.unknown(),
});

/** Every response carries the server's time, and a Refusal travels in the error's `details`. */
function createCallable(options, handleRequest) {
  return onCall(options, async request => {
    try {
      return { result: await handleRequest(request), serverTime: Date.now() };
    } catch (error) {
      if (error instanceof Refusal) {
        throw new HttpsError('failed-precondition', error.code, { refusal: error.toJSON() });
      }
      throw error;
    }
  });
}

async function handleMutationBatch(request) {
  const { uid } = await authenticateSession(request);
  const { orgId, requests } = parseOrRefuse(mutationBatchSchema, request.data);
  return applyMutationBatch({
    uid,
    requests,
    runTransaction: callback => runOrganizationTransaction(orgId, callback),
    logError: logger.error,
  });
}

/** Google's front end appends the address that it saw. Earlier entries come from the caller. */
function getClientAddress({ rawRequest }) {
  return rawRequest.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? 'unknown';
}

async function handleCommand(request, gateways) {
  const { name, payload } = parseOrRefuse(commandRequestSchema, request.data);
  const { access, schema, run } = commands[name];
  const caller = await authenticateCaller(request, access);
  const clientAddress = getClientAddress(request);
  return run({ payload: parseOrRefuse(schema, payload), caller, gateways, clientAddress });
}

/** All commands share one function, so that they share its warm instances. */
export function createCallables(gateways) {
  return {
    applyMutations: createCallable({}, handleMutationBatch),
    runCommand: createCallable({ memory: '1GiB', timeoutSeconds: 120 }, request =>
      handleCommand(request, gateways),
    ),
  };
}
