import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');

/**
 * Searches the app's JavaScript files, without their tests.
 * @param {RegExp} pattern A global pattern with one capture group.
 * @returns {string[]} The distinct captured values.
 */
export function findInSource(pattern) {
  const values = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => Array.from(source.matchAll(pattern), (match) => match[1]));
  return [...new Set(values)];
}
