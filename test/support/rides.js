export const PICKUP = {
  kind: 'pickup',
  pickup: { lat: 45, lng: 10, label: 'Station' },
  destination: { lat: 45.03, lng: 10, label: 'Home' },
  wantedAt: '2027-03-10T12:30:00.000Z',
  note: 'By the clock',
};

const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;

export const latAfter = (metres) => 45 + metres / METRES_PER_DEGREE;

export const pointAt = (seq, lat, accuracyM = 10) => ({
  seq,
  lat,
  lng: 10,
  t: '2027-03-10T12:00:00.000Z',
  accuracyM,
});

/** `count` fixes ten seconds apart, due north, that span `metres`. */
export const fixesOver = (metres, count, startMs) =>
  Array.from({ length: count }, (_, index) => ({
    t: startMs + index * 10_000,
    lat: latAfter((metres * index) / (count - 1)),
    lng: 10,
    accuracyM: 10,
  }));

export const step = (person, task, action, extra) =>
  person.patch(`/tasks/${task.id}`, { action, ...extra });

export const tryStep = (person, task, action, extra) =>
  person.send('PATCH', `/tasks/${task.id}`, { action, ...extra });

export async function acceptedRide({ ana, ben }) {
  return step(ben, await ana.post('/tasks', PICKUP), 'accept');
}

export async function startedRide(couple, start) {
  return step(couple.ben, await acceptedRide(couple), 'start', start);
}

export async function completedRide(couple, { metres = 0, ...start } = {}) {
  const task = await startedRide(couple, start);
  const points = metres ? [pointAt(0, 45), pointAt(1, latAfter(metres))] : [];
  await couple.ben.post(`/routes/${task.id}/points`, { points });
  return step(couple.ben, task, 'complete');
}

export const coinAmounts = async (person) =>
  (await person.get('/coins?limit=200')).items.map(({ amount }) => amount).reverse();

export const notificationKinds = async (person) =>
  (await person.get('/notifications?limit=200')).items.map(({ kind }) => kind).reverse();

export const storedPointCount = async (person, task) =>
  (await person.get(`/routes/${task.id}/points?limit=1`)).pointCount;
