import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ListCardSegment } from '../components/Card';
import { SPACING } from '../theme/tokens';
import { SCROLL_PROPS } from './Screen';

interface Props<Item> {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  renderRow: (item: Item) => ReactElement;
  header: ReactElement;
}

/** A virtualized `ListCard` below a `header`, for a list of unbounded length. */
export function CardList<Item>({ items, getKey, renderRow, header }: Props<Item>): ReactElement {
  return (
    <FlatList
      {...SCROLL_PROPS}
      data={items}
      keyExtractor={getKey}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderItem={({ item, index }) => (
        <ListCardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <View style={styles.row}>{renderRow(item)}</View>
        </ListCardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  row: { paddingHorizontal: SPACING.lg },
});
