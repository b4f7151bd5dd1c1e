import {setImmediate as nextTurn} from 'node:timers/promises';
import {expect, it, vi} from 'vitest';
import {together} from '../src/database/together.ts';

it('fails only once the rest of the work has ended', async () => {
  const failure = new Error('Refused');
  const lastStatement = vi.fn();
  await expect(
    together(Promise.reject(failure), nextTurn().then(lastStatement)),
  ).rejects.toBe(failure);
  expect(lastStatement).toHaveBeenCalled();
});
