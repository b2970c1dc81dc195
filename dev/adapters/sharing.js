/**
 * Downloads the file.
 * @type {typeof import('../../src/platform/sharing').sharing}
 */
export const sharing = {
  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
