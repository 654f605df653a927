import { setGlobalOptions } from 'firebase-functions/options';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { REGION } from '../environment.js';
import { createDevGateways } from './createDevGateways.js';

setGlobalOptions({ region: REGION });

export const api = createFunctions(createDevGateways());
