import { spawnSync } from 'node:child_process';

test('the generated files match server/openapi.json', () => {
  const { status, stderr } = spawnSync(process.execPath, ['scripts/generateApi.mjs', '--check'], {
    encoding: 'utf8',
  });

  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
});
