import { customAlphabet } from 'nanoid';

const generateId = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  16,
);

export function createId() {
  return generateId();
}
