import { Logger, run } from 'graphile-worker';

export const createJobQueue = (sql) => ({
  add: (name, payload, { runAt, key = null, maxAttempts = null }) => sql.rows`
    SELECT 1 FROM graphile_worker.add_job(
      ${name}, ${payload}, run_at => ${runAt}, job_key => ${key}, max_attempts => ${maxAttempts})`,

  remove: (keys) => sql.rows`
    SELECT count(*) FROM unnest(${keys}::text[]) AS job_key, graphile_worker.remove_job(job_key)`,
});

export function startWorker(pgPool, taskList, log) {
  return run({
    pgPool,
    taskList,
    concurrency: 8,
    pollInterval: 1000,
    parsedCronItems: [],
    noHandleSignals: true,
    useNodeTime: true,
    logger: new Logger(
      () => (level, message) => log[level === 'error' ? 'warn' : 'debug'](message),
    ),
  });
}
