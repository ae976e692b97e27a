interface Motivation {
  title: string;
  message: string;
}

/** Returns an integer percentage that is 100 only when all entries are done and 0 only when none is. */
export function computePercent(doneCount: number, totalCount: number): number {
  if (doneCount === 0) return 0;
  if (doneCount === totalCount) return 100;
  return Math.min(99, Math.max(1, Math.round((100 * doneCount) / totalCount)));
}

export function getMotivation(percent: number): Motivation {
  if (percent === 0)
    return { title: 'Start with one', message: 'The riskiest password is first in your queue.' };
  if (percent < 25) return { title: 'A good start', message: 'A few each day is all it takes.' };
  if (percent < 50)
    return { title: 'Making headway', message: 'Every new password protects one more account.' };
  if (percent < 75) return { title: 'Well on your way', message: 'Keep going at your own pace.' };
  if (percent < 100) return { title: 'Nearly there', message: 'Each one you refresh closes a door.' };
  return { title: 'All done', message: 'You have been through every password.' };
}
