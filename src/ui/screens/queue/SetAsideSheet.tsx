import type { ReactElement } from 'react';
import type { SetAsideOutcome } from '../../../domain/credential/credential';
import type { QueueItem } from '../../../domain/queue/buildQueue';
import { ListRow } from '../../components/ListRow';
import { getItemsLabel } from '../../features/credentialLabels';
import { Sheet } from '../../features/Sheet';
import { SheetButtons, SheetRows } from '../../features/SheetParts';

const REASONS: { outcome: SetAsideOutcome; title: string; subtitle: string }[] = [
  { outcome: 'siteGone', title: 'The site or account is gone', subtitle: 'Or you no longer use it' },
  { outcome: 'otherSignIn', title: 'I sign in another way', subtitle: 'The old password may still work' },
  { outcome: 'otherOwner', title: 'It isn’t mine', subtitle: 'Someone else saved it in your browser' },
];

interface Props {
  items: readonly QueueItem[];
  onSelect: (outcome: SetAsideOutcome) => void;
  onClose: () => void;
}

export function SetAsideSheet({ items, onSelect, onClose }: Props): ReactElement {
  return (
    <Sheet
      title={`Set aside ${getItemsLabel(items)}`}
      message="What you set aside leaves your plan and stays under Done. No password is changed."
      onClose={onClose}
    >
      <SheetRows>
        {REASONS.map(({ outcome, ...labels }) => (
          <ListRow
            key={outcome}
            {...labels}
            icon={outcome}
            tone="neutral"
            onPress={() => onSelect(outcome)}
          />
        ))}
      </SheetRows>
      <SheetButtons onCancel={onClose} />
    </Sheet>
  );
}
