import { createTranslator } from '../locales/i18n';
import { getSaveErrorMessage } from './errorMessage';

const t = createTranslator('en');

test.each([
  [{ fieldErrors: { colorId: { code: 'reference_not_found' } } }, /no longer exists/],
  [{ code: 'forbidden' }, /don’t have permission/],
  [{ code: 'SQLITE_FULL' }, /Couldn’t save on this device/],
])('the message for %j matches %s', (error, pattern) => {
  expect(getSaveErrorMessage(error, t)).toMatch(pattern);
});
