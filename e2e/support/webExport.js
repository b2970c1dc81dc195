import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

import { listenOnLoopback } from '../../dev/backend/listenOnLoopback';
import { runExpo } from '../../dev/expoCli';

const EXPORT_DIRECTORY = path.join(__dirname, '../../build/web');

/** Exports the preview as static files, unminified so that a page error names its function. */
export function createWebExport() {
  const options = ['--platform', 'web', '--no-minify', '--max-workers', '2'];
  runExpo(['export', ...options, '--output-dir', EXPORT_DIRECTORY, 'dev']);
}

export function serveWebExport() {
  return listenOnLoopback(createServer(sirv(EXPORT_DIRECTORY, { etag: true })));
}
