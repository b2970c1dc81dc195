import { createColorWorkspace } from '../../../test/createColorWorkspace';
import { deleteRecord } from '../deleteRecord';
import { countReferences } from '../references';
import { saveSettings } from '../settings';
import { listColors } from './listColors';

function listNames(client, options) {
  const usageCounts = countReferences(client, 'color');
  return listColors(client, { usageCounts, ...options }).map(({ name }) => name);
}

test.each([
  [{}, ['Amber', 'Azure', 'Sand', 'Teal']],
  [{ query: 'AZU' }, ['Azure']],
  [{ query: '#0f9b' }, ['Teal']],
  [{ query: 'f5b014' }, ['Amber']],
  [{ filter: 'inUse' }, ['Azure', 'Teal']],
  [{ filter: 'unused' }, ['Amber', 'Sand']],
  [{ filter: 'inactive' }, ['Sand']],
  [{ filter: 'unused', query: 'azure' }, []],
  [{ sortOrder: 'hue' }, ['Sand', 'Amber', 'Teal', 'Azure']],
  [{ sortOrder: 'usage' }, ['Teal', 'Azure', 'Amber', 'Sand']],
])('the options %j list %j', async (options, expectedNames) => {
  const { client } = await createColorWorkspace();

  expect(listNames(client, options)).toEqual(expectedNames);
});

test('a color that is only a default is in use', async () => {
  const { client, amber } = await createColorWorkspace();

  await saveSettings(client, { defaultEmployeeColorId: amber.id });

  expect(listNames(client, { filter: 'inUse' })).toContain('Amber');
});

test('a deleted color is listed only by the deleted filter', async () => {
  const { client, amber } = await createColorWorkspace();

  await deleteRecord(client, amber);

  expect(listNames(client, { filter: 'deleted' })).toEqual(['Amber']);
  expect(listNames(client, { filter: 'unused' })).toEqual(['Sand']);
});
