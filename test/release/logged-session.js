// Run by logs.test.js in a process of its own, because the server logs to standard output.
import { sendMessage } from 'execa';
import { startStack } from '../../dev/server/stack.js';
import { createProxyCouple } from '../support/cycles.js';
import { createTestDatabase, queryDatabase } from '../support/database.js';
import { runJobsDueAt } from '../support/jobs.js';
import { addMarkedRows } from '../support/marked-rows.js';
import { sampleCalls } from '../support/sample-calls.js';
import { clock, NOON } from '../support/stack.js';

const MARKER = 'private-marker';

clock.set(NOON);
const database = await createTestDatabase();
const options = { databaseUrl: database.url, env: { LOG_LEVEL: 'debug' } };
const stack = { ...(await startStack(options)), options };
const { ana, ben } = await createProxyCouple(stack);
await addMarkedRows(ana, ben, MARKER);
await runJobsDueAt(stack, '2027-03-27T09:00:00Z');

// Failures are logged in more detail than successes: unreadable JSON, a wrong URL, a database error.
await ana.send('POST', '/cards', `{"body":${MARKER}`, { 'content-type': 'application/json' });
await ana.send('GET', `/cycle-days/2027-03-01/${MARKER}`);
await queryDatabase(stack, `ALTER TABLE cycle_days ADD CHECK (date <> '2027-03-03')`);
await ana.send('POST', '/cycle-days', { date: '2027-03-03', flow: 'heavy', note: MARKER });

for (const { method, url, body } of await sampleCalls(stack, { ana, ben }))
  await ben.send(method, url, body);

const codes = stack.catchers.messages.map(({ text }) => text.match(/\d{6}/)[0]);
await sendMessage([MARKER, ana.email, ben.email, ana.token, ben.token, ...codes]);
await stack.close();
await database.drop();
process.exit();
