import { getMembership } from '../../stores/syncStore';
import { getSettings } from '../queryRecords';

/** @typedef {import('../../entities/types').FormatContext & { language: string }} PrintContext */
/** @typedef {import('../workspaceClient').WorkspaceClient} WorkspaceClient */

/**
 * @param {WorkspaceClient} client
 * @param {PrintContext} context
 * @returns {import('../../templates/types').Fact} The current time and the user's name.
 */
export function createGeneratedFact(client, { t, formatters }) {
  return {
    label: t('reports.pdf.generated'),
    value: t('reports.pdf.generatedBy', {
      time: formatters.formatInstant(client.adapters.clock.now()),
      name: getMembership(client).displayName,
    }),
  };
}

/**
 * @param {WorkspaceClient} client
 * @param {{ title: string, factRows: import('../../templates/types').Fact[][] }} heading
 * @param {PrintContext} context
 * @returns {import('../../templates/types').PageFrame} On the paper size of the settings.
 */
export function createPageFrame(client, { title, factRows }, { t, language }) {
  const companyName = getMembership(client).name;
  return {
    paperSize: getSettings(client).paperSize,
    language,
    companyName,
    title,
    factRows,
    footerText: t('reports.pdf.footer', { companyName, title }),
    formatPageNumber: (pageNumber, pageCount) =>
      t('reports.pdf.pageNumber', { pageNumber, pageCount }),
  };
}
