import { output } from '../../support/schemas.js';
import { write } from '../writes/index.js';
import { deleteAccount } from './service.js';

export async function registerAccountDeletionRoutes(app, { limits }) {
  app.delete('/account', {
    config: { access: 'person', endsCouple: true },
    schema: {
      summary: "Delete the caller's account and rows at once, and end their pairing",
      response: { 204: output.nothing },
    },
    handler: write(204, (db, { caller }) => deleteAccount(db, limits, caller)),
  });
}
