import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { CLIPBOARD_TIMEOUT_MS, getRemainingClipboardTime } from '../../domain/clipboard';
import type { CopyStatus } from '../../stores/clipboardStore';
import { Badge, type BadgeProps } from '../components/Badge';
import { ProgressRing } from '../components/ProgressRing';
import { Text } from '../components/Text';
import { useCopyStatus } from '../hooks/useCopyStatus';
import { useStores } from '../hooks/useStores';

const TICK_INTERVAL_MS = 250;

const STATUS_BADGES: Record<Exclude<CopyStatus, 'onClipboard'>, BadgeProps> = {
  cleared: { tone: 'neutral', icon: 'clipboardClear', label: 'Clipboard cleared' },
  expired: { tone: 'neutral', icon: 'pending', label: 'Copy expired' },
  replaced: { tone: 'warning', icon: 'alert', label: 'Other text was copied' },
  failed: { tone: 'warning', icon: 'alert', label: 'Not copied' },
  unknown: { tone: 'neutral', icon: 'copy', label: 'Copy again to paste it' },
};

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
  if (remainingSeconds === 0) return <Badge {...STATUS_BADGES.expired} />;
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

/** Says what has become of the copy of `password`. A countdown for other text would invite the wrong paste. */
export function ClipboardCountdown({ password }: { password: string }): ReactElement {
  const status = useCopyStatus(password);
  const copiedAt = useStore(useStores().clipboardStore, ({ deadline }) => deadline?.copiedAt ?? 0);
  return status === 'onClipboard' ? <Countdown copiedAt={copiedAt} /> : <Badge {...STATUS_BADGES[status]} />;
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
