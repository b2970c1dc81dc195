const { getCyclicItem, getOfficeTime } = require('./events');

const AUTHORS = ['marcus', 'priya', 'dana', 'marcus', 'owen', 'dana', 'priya'];
const GAPS_IN_DAYS = [4, 9, 6, 13, 3, 11, 8, 17, 5, 12, 7];
const WORK_SESSION_COUNT = 40;

/**
 * The past year has `WORK_SESSION_COUNT` days on which one colleague worked on the lists.
 * @param {number} sessionIndex 0 is the earliest
 * @param {number} minutesAfterOpening
 * @returns {{ author: string, timeMs: number }}
 */
function getWorkSessionOrigin(sessionIndex, minutesAfterOpening) {
  let daysAgo = 0;
  for (let gapIndex = 0; gapIndex < WORK_SESSION_COUNT - sessionIndex; gapIndex += 1) {
    daysAgo += getCyclicItem(GAPS_IN_DAYS, gapIndex);
  }
  return {
    author: getCyclicItem(AUTHORS, sessionIndex),
    timeMs: getOfficeTime(daysAgo, minutesAfterOpening + ((sessionIndex * 11) % 45)),
  };
}

module.exports = { WORK_SESSION_COUNT, getWorkSessionOrigin };
