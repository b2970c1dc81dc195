import { MEGABYTE } from '../../utils/byteUnits';

/** The whole file, its rows and its plan are held in memory, and every column is rendered. */
export const IMPORT_LIMITS = { maxMegabytes: 20, maxRowCount: 100_000, maxColumnCount: 500 };

export const MAX_IMPORT_SIZE_BYTES = IMPORT_LIMITS.maxMegabytes * MEGABYTE;
