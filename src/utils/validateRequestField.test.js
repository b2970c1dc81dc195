import { validateRequestField } from './validateRequestField';

const LIMITS = { required: true, minLength: 2, maxLength: 4, pattern: '^[^@]+$' };

test.each([
  ['', { code: 'required' }],
  ['a', { code: 'too_short', params: { minLength: 2 } }],
  ['abcde', { code: 'too_long', params: { maxLength: 4 } }],
  ['a@b', { code: 'invalid_field' }],
  ['abcd', null],
])('"%s" yields %j', (text, expected) => {
  expect(validateRequestField(text, LIMITS)).toEqual(expected);
});

test('length is counted in code points', () => {
  expect(validateRequestField('🌲🌲🌲🌲', LIMITS)).toBeNull();
});

test('an optional field may be empty', () => {
  expect(validateRequestField('', { ...LIMITS, required: false })).toBeNull();
});
