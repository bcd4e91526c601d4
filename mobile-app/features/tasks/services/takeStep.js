import { v4 as newId } from 'uuid';
import { stepWrite } from './taskWrites.js';

/** Queues a step, and starts or ends the recording that goes with it. */
export async function takeStep({ outbox, recorder }, task, actorId, step) {
  const recorderId = ['start', 'record'].includes(step.action) ? newId() : undefined;
  const typed = step.reason ? { text: step.reason } : undefined;
  const write = stepWrite(task, actorId, { ...step, recorderId }, typed);
  // The last points go first, because the server drops those that come after the end.
  await recorder.finish(task.id);
  await outbox.add(write);
  // Not awaited: the ride has started whatever the person answers to the permission prompt.
  if (recorderId)
    recorder.begin({ ...task, recorderId, startedAt: task.startedAt ?? write.request.data.at });
}
