import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, settle, tap } from './support/open-app.jsx';

async function openWishList() {
  const app = await openApp();
  await tap('Add');
  await tap(/^Add to the wish list/);
  return { ...app, input: screen.getByLabelText('Add an item') };
}

it('adds an item with the return key, which does not blur the field', async () => {
  const { input, queued } = await openWishList();
  await settle(() => fireEvent.changeText(input, 'tea'));
  await settle(() => fireEvent(input, 'submitEditing'));

  expect(input).toHaveProp('submitBehavior', 'submit');
  expect(queued()).toMatchObject([{ text: 'tea' }]);
});

it("moves an item with the screen reader's action", async () => {
  const { input } = await openWishList();
  await settle(() => fireEvent.changeText(input, 'tea\ncola'));
  await settle(() =>
    fireEvent(screen.getByRole('checkbox', { name: 'cola' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    }),
  );

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('cola');
});
