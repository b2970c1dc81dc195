import { act, screen } from '@testing-library/react-native';

import { createTestWorkspace, updateRecord } from '../../test/createTestWorkspace';
import { DEVICE_LOCALES } from '../../test/fakes/createFakeAdapters';
import { renderScreen } from '../../test/renderScreen';
import { HelpButton } from '../components/HelpButton';
import { getSettings } from '../services/queryRecords';

jest.mock('../locales', () => {
  const { LOCALES, DEFAULT_LANGUAGE } = jest.requireActual('../locales');
  const nl = {
    texts: { help: { buttonLabel: 'Uitleg: {{title}}' } },
    topicFiles: [{ help: { offline: { title: 'Offline werken' } } }],
  };
  return { DEFAULT_LANGUAGE, LOCALES: { ...LOCALES, nl } };
});

test('the language setting overrides the device language without a restart', async () => {
  const client = await createTestWorkspace();
  renderScreen(<HelpButton topic="help.offline" />, { client });

  await act(() => updateRecord(client, getSettings(client), { language: 'nl' }));

  expect(screen.getByLabelText('Uitleg: Offline werken')).toBeOnTheScreen();
});

test('without a setting, the app follows a change of the device language', () => {
  const { adapters } = renderScreen(<HelpButton topic="help.offline" />);

  act(() => adapters.locale.setDeviceLocale(DEVICE_LOCALES['nl-NL']));

  expect(screen.getByLabelText('Uitleg: Offline werken')).toBeOnTheScreen();
});
