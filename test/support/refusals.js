import assert from 'node:assert/strict';

export async function assertRefused(answering, status, message) {
  const answer = await answering;
  assert.equal(answer.status, status, JSON.stringify(answer.body));
  assert.match(answer.body.message, message);
}
