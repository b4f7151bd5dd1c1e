/**
 * For work in one transaction whose statements need not wait for each other's answers.
 * It lets all of it end before it fails, or a statement could follow the rollback.
 */
export const together = async <Work extends Promise<unknown>[]>(
  ...work: Work
): Promise<{[Index in keyof Work]: Awaited<Work[Index]>}> => {
  await Promise.allSettled(work);
  return Promise.all(work);
};
