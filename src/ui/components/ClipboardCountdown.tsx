import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { CLIPBOARD_TIMEOUT_MS, getRemainingClipboardTime } from '../../domain/clipboard/clipboardTimeout';
import { useStores } from '../hooks/useStores';
import { Badge } from './Badge';
import { ProgressRing } from './ProgressRing';
import { Text } from './Text';

const TICK_INTERVAL_MS = 1_000;

function Countdown({ copiedAt }: { copiedAt: number }): ReactElement {
  const { clock } = useStores();
  const [time, setTime] = useState(() => clock.getTime());
  const remainingMs = getRemainingClipboardTime(copiedAt, time);
  useEffect(() => {
    if (remainingMs > 0) return clock.startTimer(() => setTime(clock.getTime()), TICK_INTERVAL_MS);
  }, [clock, remainingMs]);

  if (remainingMs === 0) return <Badge tone="neutral" icon="pending" label="Copy expired" />;
  return (
    <Badge
      tone="accent"
      label={`Clears in ${Math.ceil(remainingMs / 1000)} s`}
      leading={
        <ProgressRing
          fraction={remainingMs / CLIPBOARD_TIMEOUT_MS}
          size={14}
          strokeWidth={3}
          color="accent"
          trackColor="transparent"
        />
      }
    />
  );
}

export function ClipboardCountdown(): ReactElement {
  const copiedAt = useStore(useStores().clipboardStore, ({ deadline }) => deadline?.copiedAt);
  if (copiedAt === undefined) return <Badge tone="neutral" icon="clipboardClear" label="Clipboard cleared" />;
  return <Countdown key={copiedAt} copiedAt={copiedAt} />;
}

/** States the limit of a platform that cannot clear the clipboard from the background. */
export function ClipboardLimitNote(): ReactElement | null {
  const isShown = useStore(
    useStores().clipboardStore,
    ({ deadline, clearsInBackground }) => deadline !== null && !clearsInBackground,
  );
  if (!isShown) return null;
  return (
    <Text variant="footnote" color="textMuted">
      If you’re in another app when time runs out, the clipboard clears when you come back here.
    </Text>
  );
}
