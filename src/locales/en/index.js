import auditTexts from './audit.json';
import authTexts from './auth.json';
import colorsTexts from './colors.json';
import commonTexts from './common.json';
import customersTexts from './customers.json';
import dashboardTexts from './dashboard.json';
import documentsTexts from './documents.json';
import helpTexts from './help.json';
import homeTexts from './home.json';
import importTexts from './import.json';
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
import helpTopics from './help/help.json';
import homeTopics from './help/home.json';
import importTopics from './help/import.json';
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
  help: helpTexts,
  home: homeTexts,
  import: importTexts,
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
  helpTopics,
  homeTopics,
  importTopics,
  reportsTopics,
  settingsTopics,
  syncTopics,
  teamTopics,
];
