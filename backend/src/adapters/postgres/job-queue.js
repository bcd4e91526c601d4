import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run } from 'graphile-worker';
import { maintainSession } from './session.js';

// These get their own workers, so that a push relay that hangs delays no other job.
const RELAY_TASK_NAMES = ['push', 'pushAccountChange'];
const UNLOCK_INTERVAL_MS = 5000;
// Keeps a lasting error, such as a full disk, from restarting the workers in a tight loop.
const RESTART_DELAY_MS = 10_000;
// Longer than a job waits for the push relay.
const STOP_TIMEOUT_MS = 8000;

export const createJobQueue = (sql) => ({
  add: (name, payload, { runAt, key = null, maxAttempts = null }) => sql.execute`
    SELECT 1 FROM graphile_worker.add_job(
      ${name}, ${payload}, run_at => ${runAt}, job_key => ${key}, max_attempts => ${maxAttempts})`,

  remove: (keys) => sql.execute`
    SELECT count(*) FROM unnest(${keys}::text[]) AS job_key, graphile_worker.remove_job(job_key)`,
});

/** Marks worker pool `poolId` as running for as long as the session of `client` lasts. */
const acquirePoolLock = (client, poolId) =>
  client.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [poolId]);

/** Unlocks the jobs of pools that no longer run, which graphile-worker does only after 4 hours. */
const unlockOrphanedJobs = (client, ownPoolIds) =>
  client.query(
    `WITH pools AS MATERIALIZED (
       SELECT DISTINCT locked_by AS id FROM graphile_worker.jobs WHERE locked_by <> ALL($1))
     SELECT graphile_worker.force_unlock_workers(ARRAY[id]) FROM pools
     WHERE pg_try_advisory_xact_lock(hashtextextended(id, 0))`,
    [ownPoolIds],
  );

function splitTaskList(taskList) {
  const tasks = Object.entries(taskList);
  return [
    Object.fromEntries(tasks.filter(([name]) => !RELAY_TASK_NAMES.includes(name))),
    Object.fromEntries(tasks.filter(([name]) => RELAY_TASK_NAMES.includes(name))),
  ];
}

function startRunner({ pgPool, taskList, events, log }) {
  return run({
    pgPool,
    taskList,
    events,
    concurrency: 8,
    pollInterval: 1000,
    parsedCronItems: [],
    noHandleSignals: true,
    useNodeTime: true,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(
      () => (level, message) => log[level === 'error' ? 'warn' : 'debug'](message),
    ),
  });
}

/**
 * `stop` rejects if a runner has stopped itself. In graphile-worker 0.17.3 it never settles if more
 * results followed a batch that failed, although the workers have stopped and hold no connection.
 */
function stopRunners(runners) {
  const stopped = Promise.allSettled(runners.flatMap((runner) => [runner.stop(), runner.promise]));
  return Promise.race([stopped, sleep(STOP_TIMEOUT_MS, undefined, { ref: false })]);
}

/** Runs the jobs of `taskList` until `stop` is called. A job may run more than once. */
export async function startWorker(pgPool, taskList, log) {
  async function startRunners(client, endSession) {
    const runners = [];
    const poolIds = [];
    // A failed fetch may have locked a job that no worker runs, and a pool shuts itself down if it
    // cannot record a result. The next session has new pools, which makes such jobs orphans.
    const events = new EventEmitter()
      .on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id))
      .once('worker:getJob:error', () => setTimeout(endSession, RESTART_DELAY_MS).unref())
      .once('pool:gracefulShutdown', endSession);

    try {
      for (const tasks of splitTaskList(taskList)) {
        runners.push(await startRunner({ pgPool, taskList: tasks, events, log }));
        await acquirePoolLock(client, poolIds.at(-1));
      }
      await unlockOrphanedJobs(client, poolIds);
    } catch (error) {
      log.warn({ err: error }, 'The job workers did not start');
      await stopRunners(runners);
      throw error;
    }
    const unlockTimer = setInterval(
      () => unlockOrphanedJobs(client, poolIds).catch(endSession),
      UNLOCK_INTERVAL_MS,
    );
    return () => {
      clearInterval(unlockTimer);
      return stopRunners(runners);
    };
  }

  const controller = new AbortController();
  const { stopped } = await maintainSession(pgPool, startRunners, controller.signal);
  return {
    stop() {
      controller.abort();
      return stopped;
    },
  };
}
