import { coalesceByKey } from './coalesce';

test('shares one further run among the calls made during a run', async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  const runTask = coalesceByKey(task);

  await Promise.all([runTask('a'), runTask('a'), runTask('a')]);

  expect(task).toHaveBeenCalledTimes(2);
});

test('does not make one key wait for another', () => {
  const task = jest.fn(() => new Promise(() => {}));
  const runTask = coalesceByKey(task);

  runTask('a');
  runTask('b');

  expect(task.mock.calls).toEqual([['a'], ['b']]);
});

test('starts the further run after a failed one', async () => {
  const runTask = coalesceByKey(
    jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue(),
  );

  const outcomes = await Promise.allSettled([runTask('a'), runTask('a')]);

  expect(outcomes.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});
