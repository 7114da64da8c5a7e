import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { GUTTERS } from './Screen';

interface ListProps<Item> {
  items: Item[];
  render: (item: Item, index: number) => ReactNode;
  header?: ReactNode;
}

/** A `Scroller` for long lists, which draws only what is near the screen. */
export function List<Item extends { id: string }>(props: ListProps<Item>): ReactElement {
  const { items, render, header } = props;
  const { tw } = useTheme();
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => <View style={tw`gap-3`}>{render(item, index)}</View>}
      ListHeaderComponent={header ? <View style={tw`gap-3`}>{header}</View> : null}
      initialNumToRender={3}
      maxToRenderPerBatch={5}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={tw.style(GUTTERS)}
    />
  );
}
