/**
 * A run of text. A `\n` in it starts a new line.
 * @typedef {object} Span
 * @property {string} text
 * @property {'strong' | 'muted' | 'warning' | 'struck'} [style]
 * @property {string} [hex] The color of a dot before the text.
 */

/** @typedef {Span[]} Cell */
/** @typedef {{ label: string, value: string }} Fact */

/**
 * What surrounds the content of a document's pages.
 * @typedef {object} PageFrame
 * @property {'A4' | 'Letter'} paperSize
 * @property {string} language
 * @property {string} companyName
 * @property {string} title
 * @property {Fact[][]} factRows Rows of equal length below the title, such as the filters.
 * @property {string} footerText
 * @property {(pageNumber: number, pageCount: number) => string} formatPageNumber
 */

export {};
