import type { ReactElement } from 'react';
import type { QueueItem } from '../../domain/queue/buildQueue';
import { Badge } from '../components/Badge';
import { Row } from '../components/Stack';
import { listBadges } from './findingAppearance';

export function FindingBadges({ item }: { item: QueueItem }): ReactElement {
  return (
    <Row gap="xs" isWrapping>
      {listBadges(item).map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}
