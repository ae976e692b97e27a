import { useState } from 'react';
import { needsRefresh } from '../../../domain/refresh/nextItem';
import { formatNumber } from '../../formatCount';
import { useVaultState } from '../../hooks/useStores';

/** Returns, for example, "3 of 38". Entries finished since the screen opened still count, so it counts up. */
export function useRefreshPosition(credentialId: string): string {
  const remainingItems = useVaultState((state) => state.queue).filter(needsRefresh);
  const [initialCount] = useState(remainingItems.length);
  const index = remainingItems.findIndex(({ credential }) => credential.id === credentialId);
  if (index === -1) return 'Refresh';
  const totalCount = Math.max(initialCount, remainingItems.length);
  return `${formatNumber(totalCount - remainingItems.length + index + 1)} of ${formatNumber(totalCount)}`;
}
