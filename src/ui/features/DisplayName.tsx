import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { QueueItem } from '../../domain/queue/buildQueue';
import { Text } from '../components/Text';
import { WrappingText } from '../components/WrappingText';
import { isHostName, shortenHostTo } from './shortNames';

interface Props {
  item: Pick<QueueItem, 'displayName'>;
  /** About how many characters fit on one line. */
  lineLength?: number;
}

/** A row's title. A long host loses its leading labels and then wraps, so its registrable domain is never cut. */
export function DisplayName({ item: { displayName }, lineLength = 20 }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return isHostName(displayName) ? (
    <WrappingText variant="headline">{shortenHostTo(displayName, lineLength)}</WrappingText>
  ) : (
    <Text variant="headline" numberOfLines={Math.ceil(2 * fontScale)}>
      {displayName}
    </Text>
  );
}
