import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDomainWithoutSuffix } from 'tldts';
import type { Credential } from '../../domain/credential/credential';
import { Text } from '../components/Text';
import { useMonogramColors } from '../theme/colors';

export const MONOGRAM_SIZE = 44;

interface Props {
  credential: Pick<Credential, 'name' | 'host'>;
  size?: number;
}

export function Monogram({ credential: { name, host }, size = MONOGRAM_SIZE }: Props): ReactElement {
  const { foreground, background } = useMonogramColors(host || name);
  // Browsers name most entries by host, where "accounts" or "www" would hide the site's own initial.
  const siteName = (name.includes('.') && getDomainWithoutSuffix(name)) || name.trim();
  const [initial = '?'] = siteName;
  return (
    <View
      aria-hidden
      style={[
        styles.monogram,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: background },
      ]}
    >
      <Text
        variant={size > MONOGRAM_SIZE ? 'title' : 'headline'}
        allowFontScaling={false}
        style={{ color: foreground }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ monogram: { alignItems: 'center', justifyContent: 'center' } });
