import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, settle, tap } from './support/open-app.jsx';

async function openForm(entryName) {
  const app = await openApp();
  await tap('Add');
  await tap(entryName);
  return app;
}

const typeText = (label, text) =>
  settle(() => fireEvent.changeText(screen.getByLabelText(label), text));

it('queues a card of 500 code points', async () => {
  const { queued } = await openForm(/^Write a card/);
  await typeText('Message', '💋'.repeat(500));
  await tap('Send to Ana');
  expect(queued()).toMatchObject([{ kind: 'thanks', body: '💋'.repeat(500) }]);
});

it('refuses a card of 501 code points at the field', async () => {
  const { queued } = await openForm(/^Write a card/);
  await typeText('Message', '💋'.repeat(501));
  await tap('Send to Ana');
  expect(screen.getByRole('alert')).toHaveTextContent(/500 characters/);
  expect(queued()).toEqual([]);
});

it('schedules the reminder of a new event before the server has answered', async () => {
  const { phone } = await openForm(/^Add an event/);
  await typeText('Title', 'Dinner');
  await tap('Add to our calendar');
  expect([...phone.scheduledNotifications.values()]).toMatchObject([
    { title: 'Dinner', dueMs: Date.parse('2027-03-10T18:00Z') },
  ]);
});
