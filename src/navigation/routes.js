import { routes as auditRoutes } from '../pages/audit/routes';
import { routes as authRoutes } from '../pages/auth/routes';
import { routes as colorsRoutes } from '../pages/colors/routes';
import { routes as customersRoutes } from '../pages/customers/routes';
import { routes as dashboardRoutes } from '../pages/dashboard/routes';
import { routes as documentsRoutes } from '../pages/documents/routes';
import { routes as helpRoutes } from '../pages/help/routes';
import { routes as homeRoutes } from '../pages/home/routes';
import { routes as importRoutes } from '../pages/import/routes';
import { routes as invoiceLayoutsRoutes } from '../pages/invoiceLayouts/routes';
import { routes as recordsRoutes } from '../pages/records/routes';
import { routes as reportsRoutes } from '../pages/reports/routes';
import { routes as settingsRoutes } from '../pages/settings/routes';
import { routes as syncRoutes } from '../pages/sync/routes';
import { routes as teamRoutes } from '../pages/team/routes';

/** @typedef {{ name: string, component: import('react').ComponentType, helpTopic: string }} RouteDefinition */

/** @type {RouteDefinition[]} Screens shown before a workspace is open. */
export const AUTH_ROUTES = authRoutes;

/** @type {RouteDefinition[]} Screens of an open workspace. The first is the initial route. */
export const WORKSPACE_ROUTES = [
  ...homeRoutes,
  ...auditRoutes,
  ...colorsRoutes,
  ...customersRoutes,
  ...dashboardRoutes,
  ...documentsRoutes,
  ...helpRoutes,
  ...importRoutes,
  ...invoiceLayoutsRoutes,
  ...recordsRoutes,
  ...reportsRoutes,
  ...settingsRoutes,
  ...syncRoutes,
  ...teamRoutes,
];
