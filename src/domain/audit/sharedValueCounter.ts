/** Counts how many credentials share a value, such as a password. Each operation takes constant time. */
export interface SharedValueCounter {
  addValue(value: string, accountGroupId: string | null): void;
  /** Returns how many other credentials with an added `value` are outside `accountGroupId`. */
  countOtherCredentials(value: string, accountGroupId: string | null): number;
}

export function createSharedValueCounter(): SharedValueCounter {
  const totalCounts = new Map<string, number>();
  const groupCounts = new Map<string, number>();
  const getGroupKey = (value: string, accountGroupId: string): string => `${accountGroupId}\0${value}`;

  return {
    addValue(value, accountGroupId) {
      totalCounts.set(value, (totalCounts.get(value) ?? 0) + 1);
      if (accountGroupId === null) return;
      const groupKey = getGroupKey(value, accountGroupId);
      groupCounts.set(groupKey, (groupCounts.get(groupKey) ?? 0) + 1);
    },
    countOtherCredentials(value, accountGroupId) {
      const ownCount = accountGroupId === null ? 1 : groupCounts.get(getGroupKey(value, accountGroupId));
      return (totalCounts.get(value) ?? 0) - (ownCount ?? 0);
    },
  };
}
