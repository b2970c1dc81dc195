import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createColorWorkspace } from '../../../test/createColorWorkspace';
import { flushUpdates, pressButton, pressElement, typeText } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { receiveRecords } from '../../../test/serverResponses';
import { getRecord } from '../../services/queryRecords';
import { listOutboxItems } from '../../sync/outbox';

/** With the 24 dp thumb, a slider of this width moves one degree of hue per dp. */
const SLIDER_WIDTH = 384;

const listChanges = (client) => listOutboxItems(client).map(({ change }) => change);
const getSlider = (name) => screen.getByRole('adjustable', { name });
const getHexField = () => screen.getByLabelText('Hex');
const pressPreset = (name) => pressElement(screen.getByRole('radio', { name }));

/** Opens the editor of the workspace's color `colorKey`, or of a new color. */
async function renderColorEditor(colorKey) {
  const workspace = await createColorWorkspace();
  const params = { id: workspace[colorKey]?.id };
  const { navigation } = renderScreen('ColorEditor', { client: workspace.client, params });
  await flushUpdates();
  return { ...workspace, navigation };
}

async function adjustSlider(name, actionName) {
  fireEvent(getSlider(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

async function touchHueSlider(gestureName, x) {
  fireEvent(getSlider('Hue'), 'layout', { nativeEvent: { layout: { width: SLIDER_WIDTH } } });
  await flushUpdates();
  const events = [{ state: State.ACTIVE, x }, ...(gestureName === 'drag' ? [{ x }] : [])];
  act(() => fireGestureHandler(getByGestureTestId(`slider-${gestureName}-h`), events));
  await flushUpdates();
}

describe('the hex field', () => {
  test('is never rewritten during typing', async () => {
    await renderColorEditor();

    for (const text of ['#', '#1', '#1a', '#1a2', '#1a23', '#1a237', '#1a237e']) {
      await typeText('Hex', text);

      expect(getHexField()).toHaveDisplayValue(text);
    }
  });

  test.each([
    [' 1a237e ', '#1A237E'],
    ['#0af', '#00AAFF'],
  ])('saves %j as %s', async (text, hex) => {
    const { client } = await renderColorEditor();
    await typeText('Name', 'Brand blue');
    await typeText('Hex', text);

    await pressButton('Save');

    expect(listChanges(client)).toMatchObject([{ newValues: { name: 'Brand blue', hex } }]);
  });

  test('says how a short code will be saved', async () => {
    await renderColorEditor();

    await typeText('Hex', '606');

    expect(screen.getByText('It will be saved as #660066.')).toBeOnTheScreen();
  });

  test('names an invalid character at once', async () => {
    await renderColorEditor();

    await typeText('Hex', '#B750CG');

    expect(screen.getByRole('alert')).toHaveTextContent(/“G” isn’t allowed/);
  });

  test('shows no error for a code that is still being typed', async () => {
    await renderColorEditor();

    await typeText('Hex', '#FFFFF');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('gives the digit count of an incomplete code after a blur', async () => {
    await renderColorEditor();
    await typeText('Hex', '#FFFFF');

    fireEvent(getHexField(), 'blur');

    expect(screen.getByRole('alert')).toHaveTextContent(/This has 5 digits/);
  });

  test('blocks the save of an incomplete code', async () => {
    const { client } = await renderColorEditor('teal');
    await typeText('Hex', '#FFFFF');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Use the format #RRGGBB/);
    expect(listChanges(client)).toEqual([]);
  });

  test.each(['On light', 'On dark'])(
    'leaves the last valid color in the preview %s',
    async (pane) => {
      await renderColorEditor('teal');

      await typeText('Hex', '#B750C9');
      await typeText('Hex', '#B750CG');

      expect(screen.getByRole('img', { name: `${pane}: Teal, #B750C9` })).toBeOnTheScreen();
    },
  );
});

describe('the sliders', () => {
  test('follow a typed code', async () => {
    await renderColorEditor();

    await typeText('Hex', '#12A08F');

    expect(getSlider('Hue')).toHaveAccessibilityValue({ text: '173°' });
    expect(getSlider('Saturation')).toHaveAccessibilityValue({ text: '80%' });
    expect(getSlider('Lightness')).toHaveAccessibilityValue({ text: '35%' });
  });

  test.each(['drag', 'tap'])('set the hex on a %s', async (gestureName) => {
    await renderColorEditor();
    await typeText('Hex', '#FF0000');

    await touchHueSlider(gestureName, 132);

    expect(getHexField()).toHaveDisplayValue('#00FF00');
  });

  test('stop at the end of the track', async () => {
    await renderColorEditor('teal');

    await touchHueSlider('drag', SLIDER_WIDTH + 50);

    expect(getSlider('Hue')).toHaveAccessibilityValue({ now: 360 });
  });

  test('step for a screen reader', async () => {
    await renderColorEditor();
    await typeText('Hex', '#FF0000');

    await adjustSlider('Lightness', 'decrement');

    expect(getHexField()).toHaveDisplayValue('#E60000');
  });

  test('write no audit entry when moved away and back', async () => {
    const { client } = await renderColorEditor('teal');
    await adjustSlider('Hue', 'increment');
    await adjustSlider('Hue', 'decrement');

    await pressButton('Save');

    expect(listChanges(client)).toEqual([]);
  });

  test('keep the hue for a gray', async () => {
    await renderColorEditor('teal');

    await typeText('Hex', '#808080');

    expect(getSlider('Hue')).toHaveAccessibilityValue({ now: 174 });
  });
});

describe('a preset', () => {
  test('sets the hex and fills an empty name', async () => {
    await renderColorEditor();

    await pressPreset('Orchid');

    expect(getHexField()).toHaveDisplayValue('#B750C9');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Orchid');
  });

  test('replaces the name that the previous preset filled', async () => {
    await renderColorEditor();

    await pressPreset('Orchid');
    await pressPreset('Pine');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pine');
  });

  test('keeps a typed name', async () => {
    await renderColorEditor();
    await typeText('Name', 'Key account');

    await pressPreset('Orchid');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Key account');
  });

  test('is not selected in an empty form', async () => {
    await renderColorEditor();

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });
});

describe('a similar color', () => {
  test('is named with its hex and usage', async () => {
    await renderColorEditor();

    await typeText('Hex', '#12A08F');

    expect(screen.getByText('Very close to Teal')).toBeOnTheScreen();
    expect(screen.getByText('#0F9B8E · 2 uses')).toBeOnTheScreen();
  });

  test('does not block the save', async () => {
    const { client } = await renderColorEditor();
    await typeText('Name', 'Sea glass');
    await typeText('Hex', '#12A08F');

    await pressButton('Save');

    expect(listChanges(client)).toMatchObject([{ action: 'create' }]);
  });

  test('can be opened', async () => {
    const { navigation, teal } = await renderColorEditor();
    await typeText('Hex', '#12A08F');

    await pressButton('Open Teal');

    expect(navigation.getCurrentRoute().params).toEqual({ id: teal.id });
  });

  test('is never the edited color itself', async () => {
    await renderColorEditor('teal');

    expect(screen.getByText('No other color looks the same.')).toBeOnTheScreen();
  });
});

test('a color in use changes with one audit entry', async () => {
  const { client } = await renderColorEditor('teal');
  await typeText('Hex', '#166547');

  await pressButton('Save');

  expect(listChanges(client)).toMatchObject([
    { entityType: 'color', oldValues: { hex: '#0F9B8E' }, newValues: { hex: '#166547' } },
  ]);
});

test('a rename on another device survives a hex change on this one', async () => {
  const { client, teal } = await renderColorEditor('teal');
  await typeText('Hex', '#166547');
  await act(() => receiveRecords(client, [{ ...teal, name: 'Sea green' }]));

  await pressButton('Save');

  expect(getRecord(client, 'color', teal.id)).toMatchObject({ name: 'Sea green', hex: '#166547' });
});
