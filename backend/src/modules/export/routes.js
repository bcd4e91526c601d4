import { Readable } from 'node:stream';
import { describeAccount, listExportableCouples } from '../people/index.js';
import { generateArchive } from './archive.js';

export async function registerExportRoutes(app, { store }) {
  app.get('/export', {
    config: { access: 'person' },
    schema: {
      summary: 'Everything that the caller may see, as one streamed JSON document',
      description: 'Rows have the form of their own routes. The last field is `isComplete`.',
    },
    async handler({ caller }, reply) {
      const archive = generateArchive(store, {
        ...(await describeAccount(store, caller)),
        formerCouples: await listExportableCouples(store, caller.id),
      });
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="kissmile.json"')
        .send(Readable.from(archive, { objectMode: false }));
    },
  });
}
