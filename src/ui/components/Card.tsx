import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors, type ColorName } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';

export function Card({
  background = 'card',
  style,
  ...viewProps
}: ViewProps & { background?: ColorName }): ReactElement {
  return <View {...viewProps} style={[styles.card, { backgroundColor: useColors()[background] }, style]} />;
}

function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useColors().divider }]} />;
}

/** A card with a divider between its children. Renders nothing when it has none. */
export function ListCard({ children, ...viewProps }: ViewProps): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card {...viewProps} style={styles.listCard}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export interface ListPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list whose rows together look like a `ListCard`. */
export function ListCardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<ListPosition>): ReactElement {
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: useColors().card },
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {children}
      {!isLast && (
        <View style={styles.segmentDivider}>
          <Divider />
        </View>
      )}
    </View>
  );
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="footnoteStrong" color="textMuted" style={styles.sectionLabel}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
  listCard: { paddingVertical: 0, gap: 0 },
  divider: { height: 1 },
  segment: { overflow: 'hidden' },
  firstSegment: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSegment: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  segmentDivider: { paddingHorizontal: SPACING.lg },
  sectionLabel: { marginTop: SPACING.sm, marginBottom: -SPACING.xs, marginHorizontal: SPACING.xs },
});
