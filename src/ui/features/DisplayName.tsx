import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { QueueItem } from '../../domain/queue/buildQueue';
import { Text } from '../components/Text';
import type { TextVariant } from '../theme/tokens';

export function isHostName(displayName: string): boolean {
  return displayName.includes('.') && !displayName.includes(' ');
}

interface Props {
  item: Pick<QueueItem, 'displayName'>;
  variant?: TextVariant;
}

/** Truncates a host at its start, since its end identifies the site. Any other name wraps. */
export function DisplayName({ item: { displayName }, variant = 'headline' }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  // Android supports `ellipsizeMode="head"` only on a single line, so enlarged text wraps in full instead.
  if (isHostName(displayName) && fontScale < 1.5) {
    return (
      <Text variant={variant} numberOfLines={1} ellipsizeMode="head" testID="host-name">
        {displayName}
      </Text>
    );
  }
  return (
    <Text variant={variant} numberOfLines={isHostName(displayName) ? undefined : Math.ceil(2 * fontScale)}>
      {displayName}
    </Text>
  );
}
