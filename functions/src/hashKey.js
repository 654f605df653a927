import { createHash } from 'node:crypto';

export function hashKey(key) {
  return createHash('sha256').update(key).digest('hex');
}
