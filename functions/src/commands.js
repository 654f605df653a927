import * as account from './account/commands.js';
import * as admin from './admin/commands.js';
import * as imports from './imports/commands.js';
import * as media from './media/commands.js';
import * as news from './news/commands.js';
import * as notifications from './notifications/commands.js';
import * as organizations from './organizations/commands.js';
import * as reports from './reports/commands.js';
import * as signIn from './signIn/commands.js';

/** The requests that need a connection, by name. Each is `{ access, schema, run }`. */
export const commands = {
  ...account,
  ...admin,
  ...imports,
  ...media,
  ...news,
  ...notifications,
  ...organizations,
  ...reports,
  ...signIn,
};
