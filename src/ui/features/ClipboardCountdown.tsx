import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { CLIPBOARD_TIMEOUT_MS, getRemainingClipboardTime } from '../../domain/clipboard/clipboardTimeout';
import { Badge } from '../components/Badge';
import { ProgressRing } from '../components/ProgressRing';
import { Text } from '../components/Text';
import { useIsOnClipboard, useStores } from '../hooks/useStores';

const TICK_INTERVAL_MS = 250;

function useRemainingSeconds(copiedAt: number): number {
  const { clock } = useStores();
  const subscribe = useCallback(
    (onTick: () => void) => {
      let cancelTimer = clock.startTimer(handleTick, TICK_INTERVAL_MS);
      function handleTick(): void {
        cancelTimer = clock.startTimer(handleTick, TICK_INTERVAL_MS);
        onTick();
      }
      return () => cancelTimer();
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.ceil(getRemainingClipboardTime(copiedAt, clock.getTime()) / 1000),
  );
}

function Countdown({ copiedAt }: { copiedAt: number }): ReactElement {
  const remainingSeconds = useRemainingSeconds(copiedAt);
  if (remainingSeconds === 0) return <Badge tone="neutral" icon="pending" label="Copy expired" />;
  return (
    <Badge
      tone="accent"
      label={`Clears in ${remainingSeconds} s`}
      leading={
        <ProgressRing
          fraction={(remainingSeconds * 1000) / CLIPBOARD_TIMEOUT_MS}
          size={14}
          strokeWidth={3}
          color="accent"
          trackColor="transparent"
        />
      }
    />
  );
}

/** Counts down only for `password`: a countdown for other copied text would invite the wrong paste. */
export function ClipboardCountdown({ password }: { password: string }): ReactElement {
  const isOnClipboard = useIsOnClipboard(password);
  const copiedAt = useStore(useStores().clipboardStore, ({ deadline }) => deadline?.copiedAt);
  if (copiedAt === undefined) return <Badge tone="neutral" icon="clipboardClear" label="Clipboard cleared" />;
  if (!isOnClipboard) return <Badge tone="warning" icon="alert" label="Copy again to paste it" />;
  return <Countdown copiedAt={copiedAt} />;
}

/** States the limit of a platform that cannot clear the clipboard from the background. */
export function ClipboardLimitNote(): ReactElement | null {
  if (useStores().clipboardStore.getState().clearsInBackground) return null;
  return (
    <Text variant="footnote" color="textMuted">
      If you’re in another app when time runs out, the clipboard clears when you come back here.
    </Text>
  );
}
