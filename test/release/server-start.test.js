import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import getPort from 'get-port';
import { createTestDatabase } from '../support/database.js';
import { eventually } from '../support/eventually.js';
import { spawnServer } from '../support/server-process.js';

const SETTINGS = {
  DATABASE_URL: `postgres://pat:secret@127.0.0.1:${await getPort()}/kissmile`,
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'hello@example.com',
};

describe('the production server', () => {
  const mistakes = [
    [{ DATABASE_URL: '' }, /^Set DATABASE_URL to .*\.$/],
    [{ SMTP_URL: 'mail.example.com' }, /^Set SMTP_URL to .*\.$/],
    [{ MAIL_FROM: ' ' }, /^Set MAIL_FROM to .*\.$/],
    [
      { SMS_GATEWAY_URL: 'http://127.0.0.1/send' },
      /^Set SMS_GATEWAY_URL .*\{to\} and \{text\}.*\.$/,
    ],
    [{}, /^Cannot reach the database .* check DATABASE_URL\.$/],
  ];
  for (const [mistake, sentence] of mistakes) {
    it(`stops with one sentence about ${Object.keys(mistake)[0] ?? 'an unreachable database'}`, async () => {
      const { exitCode, stdout, stderr } = await spawnServer({ ...SETTINGS, ...mistake });
      assert.deepEqual([exitCode, stdout], [1, '']);
      assert.match(stderr, sentence);
      assert.doesNotMatch(stderr, /secret/);
    });
  }

  it('migrates an empty database from two processes at once, serves, and stops on SIGTERM', async (context) => {
    const database = await createTestDatabase();
    context.after(database.drop);
    async function run() {
      const PORT = String(await getPort());
      const server = spawnServer({
        ...SETTINGS,
        DATABASE_URL: database.url,
        HOST: '127.0.0.1',
        PORT,
      });
      await eventually(async () =>
        assert.equal((await fetch(`http://127.0.0.1:${PORT}/health`)).status, 200),
      );
      server.kill('SIGTERM');
      return (await server).exitCode;
    }
    assert.deepEqual(await Promise.all([run(), run()]), [0, 0]);
  });
});
