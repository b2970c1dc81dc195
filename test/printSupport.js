// Inputs for the templates, and readers of the HTML that they return.

export function createFrame(overrides) {
  return {
    paperSize: 'A4',
    language: 'en',
    companyName: 'Harbor and Pine',
    title: 'Customer list',
    factRows: [[{ label: 'Filters', value: 'None' }]],
    footerText: 'Made with Registra',
    formatPageNumber: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}`,
    ...overrides,
  };
}

function listContents(html, tagName) {
  const pattern = new RegExp(`<${tagName}(?: [^>]*)?>(.*?)</${tagName}>`, 'gs');
  return [...html.matchAll(pattern)].map((match) => match[1]);
}

/** Returns the text of each `tagName` element. Character references stay as they are. */
export function readTexts(html, tagName) {
  return listContents(html, tagName).map((content) => content.replace(/<[^>]*>/g, ''));
}

export function readPages(html) {
  return listContents(html, 'section');
}

/** Returns the cell texts of each row below the column headers. */
export function readRows(html) {
  return listContents(html, 'tbody')
    .flatMap((body) => listContents(body, 'tr'))
    .map((row) => readTexts(row, 'td'));
}

/** Returns the values of the heading's facts by label. */
export function readFacts(html) {
  const [factsTable] = listContents(html, 'table');
  return Object.fromEntries(readTexts(factsTable, 'td').map((text) => text.split('\n')));
}

export function getLastPrintJob(client) {
  return client.adapters.printer.printJobs.at(-1);
}

/** Makes the printer's next call fail. */
export function failNextPrint(client) {
  jest.spyOn(client.adapters.printer, 'printToFile').mockRejectedValueOnce(new Error('No memory'));
}
