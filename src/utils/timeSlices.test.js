import { forEachInSlices } from './timeSlices';

afterEach(() => jest.restoreAllMocks());

test('a waiting timer runs between slow items', async () => {
  let timeMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => timeMs);
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  await forEachInSlices(['a', 'b', 'c'], (item) => {
    timeMs += 20;
    events.push(item);
  });

  expect(events).toEqual(['a', 'b', 'timer', 'c']);
});
