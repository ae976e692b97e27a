import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { QueueItem } from '../../domain/queue/buildQueue';
import { Text } from '../components/Text';
import { isHostName, shortenHostTo } from './shortNames';

interface Props {
  item: Pick<QueueItem, 'displayName'>;
  /** About how many characters fit on one line. */
  lineLength?: number;
}

function formatHost(host: string, lineLength: number): string {
  const shortHost = shortenHostTo(host, lineLength);
  const isOverflowing = shortHost !== host && shortHost.length > lineLength + 1;
  // A zero-width space permits a line break before each dot. Without one, the ellipsis gets a line of its own.
  return isOverflowing ? shortHost.replaceAll('.', '\u200b.') : shortHost;
}

/** A row's title. A long host loses its leading labels and then wraps, so its registrable domain is never cut. */
export function DisplayName({ item: { displayName }, lineLength = 20 }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return isHostName(displayName) ? (
    <Text variant="headline">{formatHost(displayName, lineLength)}</Text>
  ) : (
    <Text variant="headline" numberOfLines={Math.ceil(2 * fontScale)}>
      {displayName}
    </Text>
  );
}
