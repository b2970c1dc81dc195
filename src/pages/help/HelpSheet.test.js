import { screen } from '@testing-library/react-native';

import { createTestWorkspace } from '../../../test/createTestWorkspace';
import { pressButton } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { HelpButton } from '../../components/HelpButton';

async function openTopic(topicId, options) {
  renderScreen(<HelpButton topic={topicId} />, options);
  await pressButton(/^Help: /);
}

function listHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

test('a field topic has a description, an example, choices, rules and related topics', async () => {
  await openTopic('raise.appliesTo');

  expect(listHeadings()).toEqual([
    'Applies to',
    'What it is',
    'Example',
    'Choices',
    'Rules',
    'Related topics',
  ]);
});

test('an example uses the currency of the workspace', async () => {
  const client = await createTestWorkspace({ settings: { currencyCode: 'EUR' } });

  await openTopic('raise.appliesTo', { client });

  expect(screen.getByText('€50.00')).toBeOnTheScreen();
});

test('before sign-in, an example uses the currency of the device', async () => {
  await openTopic('raise.appliesTo');

  expect(screen.getByText('£50.00')).toBeOnTheScreen();
});

test('the rules include the range that validates the field', async () => {
  await openTopic('taxCode.ratePercent');

  expect(screen.getByText('Between 0 and 100.')).toBeOnTheScreen();
});

test('a related topic replaces the open one', async () => {
  await openTopic('raise.appliesTo');

  await pressButton('Raise type');

  expect(listHeadings()[0]).toBe('Raise type');
});

test('the back button returns to the previous topic', async () => {
  await openTopic('raise.appliesTo');
  await pressButton('Raise type');
  await pressButton('Raise value');

  await pressButton('Back to Raise type');

  expect(listHeadings()[0]).toBe('Raise type');
});

test('a screen topic opens the topics of its fields', async () => {
  await openTopic('raise.editor');

  await pressButton('Applies to');

  expect(listHeadings()[0]).toBe('Applies to');
});

test('reopening starts at the topic of the button', async () => {
  await openTopic('raise.appliesTo');
  await pressButton('Raise type');
  await pressButton('Close');

  await pressButton('Help: Applies to');

  expect(listHeadings()[0]).toBe('Applies to');
});

test('outside the Help screen, a topic has no link that leaves the screen', async () => {
  await openTopic('raise.list');

  expect(screen.queryByRole('button', { name: 'Go to screen' })).toBeNull();
});

test('the sheet on Home opens the Help screen', async () => {
  const { navigation } = renderScreen('Home', { client: await createTestWorkspace() });
  await pressButton('Help: Home');

  await pressButton('Browse all help');

  expect(navigation.getCurrentRoute().name).toBe('Help');
});
