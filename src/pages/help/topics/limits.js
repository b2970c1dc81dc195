import fieldLimits from '../../../api/generated/fieldLimits.json';
import { MAX_FILE_SIZE_MEGABYTES } from '../../../services/files/fileSize';
import { IMPORT_LIMITS } from '../../../services/import/limits';
import { MAX_EXPORT_ENTRY_COUNT } from '../../../services/reports/auditReport';
import { SIGN_IN_CODE_LENGTH } from '../../../services/session/signIn';
import { MAX_REFUSAL_COUNT } from '../../../sync/uploadCycle';
import { IMAGE_QUALITY_LEVELS } from '../../../utils/images';

/** Limits that the OpenAPI file does not hold. `limits.test.js` compares them with the server's. */
export const SERVER_LIMITS = {
  codeAttemptCount: 5,
  dailyMagicLinkCount: 20,
  idleSessionDays: 90,
  invitationDays: 14,
  magicLinkCount: 5,
  magicLinkMinutes: 15,
  passwordAttemptCount: 10,
  passwordResetMinutes: 15,
  rateLimitMinutes: 15,
};

const LIMITS = {
  ...fieldLimits,
  auditPdf: { maxEntryCount: MAX_EXPORT_ENTRY_COUNT },
  file: { maxMegabytes: MAX_FILE_SIZE_MEGABYTES, maxRefusalCount: MAX_REFUSAL_COUNT },
  imageQuality: IMAGE_QUALITY_LEVELS,
  import: { file: IMPORT_LIMITS },
  server: SERVER_LIMITS,
  signInCode: { length: SIGN_IN_CODE_LENGTH },
};

/**
 * @param {string} path Such as `taxCode.ratePercent.maximum` or `server.invitationDays`.
 * @returns {number}
 */
export function getLimit(path) {
  return path.split('.').reduce((limits, key) => limits[key], LIMITS);
}
