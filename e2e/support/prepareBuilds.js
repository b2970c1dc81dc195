import { prepareServerBinary } from '../../dev/backend/server';
import { createWebExport } from './webExport';

/** Playwright's global set-up. `REUSE_WEB_EXPORT=1` keeps the last export, when only tests changed. */
export default function prepareBuilds() {
  prepareServerBinary();
  if (!process.env.REUSE_WEB_EXPORT) createWebExport();
}
