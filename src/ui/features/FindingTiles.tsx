import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FindingKind } from '../../domain/audit/findings';
import { CountTile } from '../components/CountTile';
import { Row } from '../components/Stack';
import { formatNumber } from '../formatCount';
import { useVaultState } from '../hooks/useStores';
import { TONE_COLORS } from '../theme/colors';
import { FINDING_APPEARANCE } from './findingAppearance';

/** One row with the number of open credentials that have each of `kinds`. */
export function FindingTiles({ kinds }: { kinds: readonly FindingKind[] }): ReactElement {
  const navigation = useNavigation();
  const { openFindingCounts, breachPendingCount, breachErrorCount } = useVaultState(({ summary }) => summary);
  const isBreachCountFinal = breachPendingCount + breachErrorCount === 0;
  return (
    <Row isWrapping>
      {kinds.map((kind) => {
        const { label, tone } = FINDING_APPEARANCE[kind];
        const count = openFindingCounts[kind];
        const isFinal = kind !== 'breached' || isBreachCountFinal;
        return (
          <CountTile
            key={kind}
            value={isFinal || count > 0 ? formatNumber(count) : '?'}
            valueColor={count > 0 ? TONE_COLORS[tone].foreground : 'textMuted'}
            label={isFinal || count === 0 ? label : `${label} so far`}
            onPress={() => navigation.navigate('CredentialList', { kind: 'finding', finding: kind })}
          />
        );
      })}
    </Row>
  );
}
