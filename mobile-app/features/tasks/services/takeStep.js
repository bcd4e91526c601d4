import { stepWrite } from './taskWrites.js';

/** Queues a step, and starts or ends the recording that goes with it. */
export async function takeStep({ outbox, recorder }, task, actorId, step) {
  const write = stepWrite(task, actorId, step, step.reason ? { text: step.reason } : undefined);
  // The last points go first, because the server drops those that come after the end.
  if (step.action !== 'start') await recorder.finish(task.id);
  await outbox.add(write);
  // Not awaited: the ride has started whatever the person answers to the permission prompt.
  if (step.action === 'start') recorder.begin({ ...task, startedAt: write.request.data.at });
}
