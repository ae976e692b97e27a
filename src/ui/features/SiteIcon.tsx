import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getDomainWithoutSuffix } from 'tldts';
import type { QueueItem } from '../../domain/queue/buildQueue';
import type { Service } from '../../domain/site/catalogue';
import { Text } from '../components/Text';
import { getBrandTileColors } from '../theme/brandColors';
import { useMonogramColors } from '../theme/colors';
import siteIcons from './siteIcons.json';

export const SITE_ICON_SIZE = 44;

const CORNER_RADIUS_RATIO = 0.3;
const GLYPH_SIZE_RATIO = 0.56;
const ICON_BY_SLUG: Record<string, { color: string; path: string } | undefined> = siteIcons;

interface Props {
  item: Pick<QueueItem, 'displayName' | 'login' | 'service'>;
  size?: number;
}

/** Draws the service's logo on its brand colour, or a monogram. It is hidden from screen readers. */
export function SiteIcon({ item, size = SITE_ICON_SIZE }: Props): ReactElement {
  const icon = ICON_BY_SLUG[item.service?.iconSlug ?? ''];
  if (icon === undefined) return <Monogram item={item} size={size} />;

  const { glyph, outline } = getBrandTileColors(icon.color);
  const glyphSize = Math.round(size * GLYPH_SIZE_RATIO);
  return (
    <View
      aria-hidden
      testID="site-logo"
      style={[
        styles.tile,
        styles.outlined,
        getTileShape(size),
        { backgroundColor: icon.color, borderColor: outline },
      ]}
    >
      <Svg width={glyphSize} height={glyphSize} viewBox="0 0 24 24">
        <Path d={icon.path} fill={glyph} />
      </Svg>
    </View>
  );
}

function Monogram({ item: { displayName, login, service }, size }: Required<Props>): ReactElement {
  const { foreground, background } = useMonogramColors(service?.name ?? (login.host || displayName));
  return (
    <View aria-hidden style={[styles.tile, getTileShape(size), { backgroundColor: background }]}>
      <Text
        variant={size > SITE_ICON_SIZE ? 'title' : 'headline'}
        allowFontScaling={false}
        style={{ color: foreground }}
      >
        {getInitial(displayName, service)}
      </Text>
    </View>
  );
}

function getInitial(displayName: string, service: Service | null): string {
  // In a name that is a host, "accounts" or "www" would hide the site's own initial.
  const isHostName = service === null && displayName.includes('.');
  const [initial = '?'] =
    (isHostName && getDomainWithoutSuffix(displayName, { allowPrivateDomains: true })) || displayName.trim();
  return initial.toUpperCase();
}

function getTileShape(size: number): { width: number; height: number; borderRadius: number } {
  return { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO };
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 1 },
});
