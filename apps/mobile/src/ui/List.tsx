import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { GUTTER } from './theme';

/** A row, or the title of the rows that follow it. */
type Entry<Item> = Item | string;

/** Nothing at all where there are no rows. */
export function section<Item>(title: string, items: Item[] = []): Entry<Item>[] {
  return items.length > 0 ? [title, ...items] : [];
}

type Passed = 'extraData' | 'onEndReached' | 'maintainVisibleContentPosition';

interface Props<Item> extends Pick<LegendListProps<Entry<Item>>, Passed> {
  ref?: Ref<LegendListRef>;
  entries: Entry<Item>[];
  rowHeight: number;
  header?: ReactNode;
  renderRow(item: Item): ReactNode;
}

/** Fills the rest of a `Screen`, and mounts only the rows near the window. */
export function List<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { entries, rowHeight, header, renderRow, ...rest } = props;
  return (
    <LegendList
      data={entries}
      recycleItems={false}
      estimatedItemSize={rowHeight}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        header ? <View style={{ paddingHorizontal: GUTTER }}>{header}</View> : null
      }
      renderItem={({ item }) => (
        <View testID="row" style={{ paddingHorizontal: GUTTER }}>
          {typeof item === 'string' ? (
            <Text variant="section" style={{ paddingTop: 16, paddingBottom: 8 }}>
              {item}
            </Text>
          ) : (
            renderRow(item)
          )}
        </View>
      )}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom: GUTTER }}
      {...rest}
    />
  );
}
