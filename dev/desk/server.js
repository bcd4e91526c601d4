export async function askServer(path, body) {
  const post = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(`/dev/${path}`, body && post);
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);
  return answer;
}

/** The one clock of the server and both phones. */
export const clock = {
  offsetMs: 0,
  now: () => Date.now() + clock.offsetMs,

  async moveTo(time) {
    clock.offsetMs = (await askServer('clock', { offsetMs: time - Date.now() })).offsetMs;
  },
};
