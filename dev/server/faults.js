import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@kissmile/backend/src/support/refusal.js';

const isSignedInWrite = ({ method, caller }) => method !== 'GET' && Boolean(caller);
const isSignedInRead = ({ method, caller }) => method === 'GET' && Boolean(caller);

const DEFAULT_MATCHERS = { delay: () => true, 'fail-reads': isSignedInRead };

/**
 * Lets tests and the dev page make the API misbehave. `set` takes `kind` ('delay', 'fail',
 * 'fail-reads', 'drop-reply', 'conflict' or null), which requests it `hits`, and how many `times`.
 * By default a delay hits every call, 'fail-reads' every signed-in read, and the others every
 * signed-in write.
 */
export function addFaults(app) {
  const unanswered = new WeakSet();
  let fault = { kind: null };

  app.addHook('preValidation', async (request) => {
    const { kind, hits, delayMs } = fault;
    if (!kind || fault.times === 0 || !hits(request)) return;
    fault.times -= 1;
    if (kind === 'delay') await sleep(delayMs);
    if (kind === 'fail' || kind === 'fail-reads') throw new Refusal(503, 'unavailable');
    if (kind === 'conflict') throw new Refusal(409, 'already_accepted');
    if (kind === 'drop-reply') unanswered.add(request);
  });

  app.addHook('onSend', async (request, reply) => {
    // Cut off part-way: a browser that hears nothing at all repeats the call by itself.
    if (unanswered.has(request))
      reply.raw.socket.end('HTTP/1.1 200 OK\r\ncontent-length: 9\r\n\r\n');
  });

  return {
    get kind() {
      return fault.kind;
    },
    set({
      kind,
      times = Infinity,
      delayMs = 2000,
      hits = DEFAULT_MATCHERS[kind] ?? isSignedInWrite,
    }) {
      fault = { kind, times, delayMs, hits };
    },
  };
}
