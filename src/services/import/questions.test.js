import { createTestWorkspace } from '../../../test/createTestWorkspace';
import { listNewValues, listProblems, planCsv } from '../../../test/importSupport';

const planFile = async (entityType, content, answers) =>
  planCsv(await createTestWorkspace(), entityType, content, { answers });
const listOpenQuestionIds = ({ questions }) =>
  questions.filter(({ inferredAnswer }) => !inferredAnswer).map(({ id }) => id);

describe('dates', () => {
  const AMBIGUOUS_DATES = 'Name,Date\nA,01/01/2027\nB,03/04/2027\nC,05/06/2027';

  test('several ambiguous dates give one question, with both readings of an example', async () => {
    expect((await planFile('holiday', AMBIGUOUS_DATES)).questions).toMatchObject([
      {
        id: 'dateOrder',
        inferredAnswer: undefined,
        example: { line: 3, text: '03/04/2027' },
        options: [
          { answer: 'dayFirst', reading: '2027-04-03' },
          { answer: 'monthFirst', reading: '2027-03-04' },
        ],
      },
    ]);
  });

  test('the answer applies to every row', async () => {
    const plan = await planFile('holiday', AMBIGUOUS_DATES, { dateOrder: 'monthFirst' });

    expect(listNewValues(plan, 'date')).toEqual(['2027-01-01', '2027-03-04', '2027-05-06']);
  });

  test('a day above 12 settles the order', async () => {
    const plan = await planFile('holiday', 'Name,Date\nA,03/04/2027\nB,25/12/2027');

    expect(listOpenQuestionIds(plan)).toEqual([]);
    expect(listNewValues(plan, 'date')).toEqual(['2027-04-03', '2027-12-25']);
  });

  const MIXED_DATES = 'Name,Date\nA,03/04/2027\nB,25/12/2027\nC,12/26/2027';

  test('dates in both orders settle nothing', async () => {
    expect(listOpenQuestionIds(await planFile('holiday', MIXED_DATES))).toEqual(['dateOrder']);
  });

  test('a date that contradicts the answer is rejected', async () => {
    const plan = await planFile('holiday', MIXED_DATES, { dateOrder: 'dayFirst' });

    expect(listProblems(plan)).toEqual([{ line: 4, column: 'Date', code: 'unreadable_date' }]);
  });
});

describe('numbers', () => {
  test('three digits after a mark give a question', async () => {
    expect(listOpenQuestionIds(await planFile('activity', 'Name;Rate\nA;1.250'))).toEqual([
      'decimalMark',
    ]);
  });

  test.each([
    ['point', 125],
    ['comma', 125000],
  ])('1.250 with a decimal %s is %i minor units', async (decimalMark, expected) => {
    const plan = await planFile('activity', 'Name;Rate\nA;1.250', { decimalMark });

    expect(listNewValues(plan, 'defaultRateMinor')).toEqual([expected]);
  });

  test('another number settles the mark', async () => {
    const plan = await planFile('taxCode', 'Code;Rate\nQC;9,975\nME;5,5');

    expect(listNewValues(plan, 'ratePercent')).toEqual([9.975, 5.5]);
  });
});

describe('percentages', () => {
  const FRACTIONS = 'Code,Rate\nHigh,0.21\nLow,0.07\nZero,0';

  test('bare rates up to 1 give a question', async () => {
    expect(listOpenQuestionIds(await planFile('taxCode', FRACTIONS))).toEqual(['percentScale']);
  });

  test('fractions become exact percentages', async () => {
    const plan = await planFile('taxCode', FRACTIONS, { percentScale: 'fraction' });

    expect(listNewValues(plan, 'ratePercent')).toEqual([21, 7, 0]);
  });

  test("a raise's small amount is no percentage", async () => {
    const plan = await planFile('raise', 'Name,Applies to,Type,Value\nLate,Evening,Amount,0.50');

    expect(plan.questions).toEqual([]);
  });
});

describe('NULL', () => {
  const NULL_CELLS = 'Name,City,State\nAcorn,NULL,NULL\nBirch,York,NULL';

  test('several cells give one question', async () => {
    expect(listOpenQuestionIds(await planFile('customer', NULL_CELLS))).toEqual(['nullCells']);
  });

  test.each([
    ['empty', null],
    ['text', 'NULL'],
  ])('the answer "%s" stores %s', async (nullCells, expected) => {
    const plan = await planFile('customer', NULL_CELLS, { nullCells });

    expect(listNewValues(plan, 'city')).toEqual([expected, 'York']);
  });

  test('an unused column gives no question', async () => {
    expect((await planFile('customer', 'Name,Fax\nAcorn,NULL')).questions).toEqual([]);
  });

  test('the surname Null gives no question', async () => {
    expect((await planFile('employee', 'First name,Last name\nAda,Null')).questions).toEqual([]);
  });
});
