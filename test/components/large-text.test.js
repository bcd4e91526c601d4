import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { openApp } from './support/open-app.jsx';

async function getBodyTextAtScale(fontScale) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  await openApp();
  return screen.getByText('No tasks yet — ask for something');
}

test('the phone scales body text up to 200%', async () => {
  const text = await getBodyTextAtScale(2);
  expect(text).not.toHaveProp('allowFontScaling');
  expect(text).toHaveStyle({ fontSize: 16, lineHeight: 22 });
});

test('past 200%, both the size and the line height stop growing', async () => {
  const text = await getBodyTextAtScale(3.571);
  expect(text).toHaveProp('allowFontScaling', false);
  expect(text).toHaveStyle({ fontSize: 32, lineHeight: 44 });
});
