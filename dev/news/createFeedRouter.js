import { Router } from 'express';

export function createFeedRouter() {
  return Router();
}
