import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { ListCell } from './ListCell';
import { ScrollContent, useContentPadding } from './ScrollContent';

// FlashList would otherwise keep the first visible row still and hide a row inserted above it.
const SHOW_INSERTED_ROWS = { disabled: true };

// By default FlashList fills its first screen two rows at a time, with a layout pass for each.
export const FIRST_DRAW_PROPS = { initialDrawBatchSize: 16 };
// The default on both phones. It is stated, so that the benchmark draws as many rows as they do.
const DRAW_DISTANCE = 250;

const Gap = () => <View className="h-3" />;

function getItemId(item) {
  return item.id;
}

/** A virtualized list of items with an `id`. `placeholder` shows under `header` if there is none. */
export const List = ({ items, header, footer, placeholder, hasGaps = true, ...props }) => {
  const padding = useContentPadding();
  if (items.length === 0) {
    return (
      <ScrollContent gap={0}>
        {header}
        {placeholder}
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header || null}
      ListFooterComponent={footer || null}
      ItemSeparatorComponent={hasGaps ? Gap : undefined}
      contentContainerStyle={padding}
      overrideProps={FIRST_DRAW_PROPS}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SHOW_INSERTED_ROWS}
      {...props}
    />
  );
};
