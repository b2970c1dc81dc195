import { screen } from '@testing-library/react-native';

import { createTestWorkspace } from '../../../test/createTestWorkspace';
import { listTexts, pressButton, typeText } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';

async function renderHelp() {
  return renderScreen('Help', { client: await createTestWorkspace() });
}

test('a collapsed group hides its topics', async () => {
  await renderHelp();

  expect(screen.queryByText('Applies to')).toBeNull();
});

test('a topic of an expanded group opens in the help sheet', async () => {
  await renderHelp();
  await pressButton(/^Raises/);

  await pressButton('Applies to');

  expect(screen.getByRole('heading', { name: 'Applies to' })).toBeOnTheScreen();
});

test('search finds a word in the rules of a topic', async () => {
  await renderHelp();

  await typeText('Search help', 'UNINSTALLING');

  expect(screen.getByText('Working offline')).toBeOnTheScreen();
});

test('a match in the title precedes a match in the text', async () => {
  await renderHelp();

  await typeText('Search help', 'raise value');

  expect(listTexts(/^Raise (type|value)$/)).toEqual(['Raise value', 'Raise type']);
});

test('a search without matches leads back to all topics', async () => {
  await renderHelp();
  await typeText('Search help', 'xylophone');

  await pressButton('All help topics');

  expect(screen.getByText('How Registra works')).toBeOnTheScreen();
});

test('"Go to screen" opens the screen that the topic describes', async () => {
  const { navigation } = await renderHelp();
  await pressButton(/^Raises/);
  await pressButton('Applies to');

  await pressButton('Go to screen');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'RecordEditor',
    params: { entityType: 'raise' },
  });
});
