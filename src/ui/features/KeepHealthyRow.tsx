import type { ReactElement } from 'react';
import { ListRow } from '../components/ListRow';
import { formatCount } from '../formatCount';
import { useStores } from '../hooks/useStores';

export function KeepHealthyRow({ healthyCount }: { healthyCount: number }): ReactElement {
  const { credentialActions } = useStores();
  return (
    <ListRow
      icon="healthy"
      title={`Keep ${formatCount(healthyCount, 'healthy password')}`}
      titleColor="accent"
      subtitle="Nothing wrong found. Tap to count as done."
      onPress={() => void credentialActions.keepHealthyCredentials()}
    />
  );
}
