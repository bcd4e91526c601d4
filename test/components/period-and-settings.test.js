import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, settle, tap } from './support/open-app.jsx';

test('the day sheet queues only the fields that were changed', async () => {
  const { phone, queued } = await openApp();
  await settle(() => phone.openLink('kissmile://period'));
  await tap('My log', 'tab');
  await tap('Log today');
  await tap('None', 'radio');
  await tap('Headache', 'checkbox');
  await tap('Save');
  expect(queued()).toEqual([
    { ownerId: 'ben', date: '2027-03-10', symptoms: ['headache'], base: { symptoms: [] } },
  ]);
});

test('the viewing switch says that it has not been sent while offline', async () => {
  const { phone } = await openApp();
  await tap('Settings', 'link');
  await settle(() => phone.set({ network: 'airplane' }));
  await settle(() =>
    fireEvent(screen.getByLabelText('Share my log with Ana'), 'valueChange', false),
  );
  expect(screen.getByText(/^Not sent yet\. Ana can see earlier entries/)).toBeVisible();
});
