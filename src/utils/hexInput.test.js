import { parseHexInput } from './hexInput';

test.each([
  ['#1A237E', '#1A237E'],
  ['1A237E', '#1A237E'],
  [' 1a237e ', '#1A237E'],
  ['# 1a 23 7e\n', '#1A237E'],
  ['#0af', '#00AAFF'],
  ['fff', '#FFFFFF'],
])('%j parses as %s', (text, hex) => {
  expect(parseHexInput(text)).toEqual({ hex });
});

test.each([
  ['#B750CG', 'G'],
  ['#1o237z', 'o'],
  ['##1A237E', '#'],
  ['#12🎨', '🎨'],
])('the error for %j names its first invalid character', (text, character) => {
  expect(parseHexInput(text)).toEqual({ error: { code: 'invalidCharacter', character } });
});

test.each([
  ['#F', 'tooFewDigits', 1],
  ['#FFFF', 'tooFewDigits', 4],
  ['#FFFFF', 'tooFewDigits', 5],
  ['#1A237EFF', 'tooManyDigits', 8],
])('the error for %j gives its digit count', (text, code, count) => {
  expect(parseHexInput(text)).toEqual({ error: { code, count } });
});

test.each(['', ' ', '#'])('%j is empty', (text) => {
  expect(parseHexInput(text)).toEqual({ error: { code: 'empty' } });
});
