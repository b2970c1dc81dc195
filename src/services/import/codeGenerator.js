import { getEntityDefinition } from '../../entities';
import { getNextCode } from '../../utils/codes';
import { normalizeCode } from '../../utils/text';
import { forEachInSlices } from '../../utils/timeSlices';
import { listUsedCodes } from '../suggestValues';

function getInitialCode(entityType, usedCodes) {
  const { firstCode } = getEntityDefinition(entityType);
  // Codes that are not numbered have a meaning: VAT20 must not be continued as VAT21.
  if (!firstCode) return `${entityType[0].toUpperCase()}001`;
  return getNextCode(usedCodes) ?? firstCode;
}

/**
 * Returns a function that generates codes that no record and no row of the file has.
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {string} entityType
 * @param {string[]} fileCodes
 * @returns {Promise<() => string>}
 */
export async function createCodeGenerator(client, entityType, fileCodes) {
  const usedCodes = listUsedCodes(client, entityType).concat(fileCodes);
  const usedKeys = new Set();
  await forEachInSlices(usedCodes, (usedCode) => usedKeys.add(normalizeCode(usedCode)));

  let code = getInitialCode(entityType, usedCodes);
  return () => {
    while (usedKeys.has(normalizeCode(code))) code = getNextCode([code]);
    usedKeys.add(normalizeCode(code));
    return code;
  };
}
