import auditTexts from './audit.json';
import authTexts from './auth.json';
import colorsTexts from './colors.json';
import commonTexts from './common.json';
import customersTexts from './customers.json';
import dashboardTexts from './dashboard.json';
import documentsTexts from './documents.json';
import entitiesTexts from './entities.json';
import errorsTexts from './errors.json';
import helpTexts from './help.json';
import homeTexts from './home.json';
import importTexts from './import.json';
import invoiceLayoutsTexts from './invoiceLayouts.json';
import recordsTexts from './records.json';
import reportsTexts from './reports.json';
import settingsTexts from './settings.json';
import syncTexts from './sync.json';
import teamTexts from './team.json';

import auditTopics from './help/audit.json';
import authTopics from './help/auth.json';
import colorsTopics from './help/colors.json';
import customersTopics from './help/customers.json';
import dashboardTopics from './help/dashboard.json';
import documentsTopics from './help/documents.json';
import entitiesTopics from './help/entities.json';
import helpTopics from './help/help.json';
import homeTopics from './help/home.json';
import importTopics from './help/import.json';
import invoiceLayoutsTopics from './help/invoiceLayouts.json';
import recordsTopics from './help/records.json';
import reportsTopics from './help/reports.json';
import settingsTopics from './help/settings.json';
import syncTopics from './help/sync.json';
import teamTopics from './help/team.json';

export const texts = {
  audit: auditTexts,
  auth: authTexts,
  colors: colorsTexts,
  common: commonTexts,
  customers: customersTexts,
  dashboard: dashboardTexts,
  documents: documentsTexts,
  entities: entitiesTexts,
  errors: errorsTexts,
  help: helpTexts,
  home: homeTexts,
  import: importTexts,
  invoiceLayouts: invoiceLayoutsTexts,
  records: recordsTexts,
  reports: reportsTexts,
  settings: settingsTexts,
  sync: syncTexts,
  team: teamTexts,
};

export const topicFiles = [
  auditTopics,
  authTopics,
  colorsTopics,
  customersTopics,
  dashboardTopics,
  documentsTopics,
  entitiesTopics,
  helpTopics,
  homeTopics,
  importTopics,
  invoiceLayoutsTopics,
  recordsTopics,
  reportsTopics,
  settingsTopics,
  syncTopics,
  teamTopics,
];
