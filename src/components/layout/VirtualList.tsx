import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type CellRendererProps,
  type FlatListProps,
} from 'react-native';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { CARD_GAP } from '#/theme/metrics';
import { createRowLayout } from './rowLayout';

type OwnProps = 'data' | 'keyExtractor' | 'renderItem' | 'ListHeaderComponent';

interface Props<Item> extends Omit<FlatListProps<Item>, OwnProps> {
  data: Item[];
  keyExtractor: (item: Item, index: number) => string;
  renderRow: (item: Item) => ReactElement;
  /** A usual row's height, in English at the usual text size. */
  estimatedRowHeight: number;
  header?: ReactNode;
}

const CellContext = createContext(createRowLayout());

function MeasuredCell({ cellKey, onFocusCapture, children }: CellRendererProps<unknown>) {
  const layout = use(CellContext);
  return (
    <View
      style={styles.spaced}
      {...{ onFocusCapture }}
      onLayout={({ nativeEvent }) => layout.measureRow(cellKey, nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

/**
 * A list of any length that mounts only the rows near the viewport. Left to itself a FlatList
 * cannot scroll past the rows that it has measured, and it loses its place by one `gap` a row, so
 * this one tells it where every row lies and keeps the space inside the rows.
 */
export function VirtualList<Item>({
  data,
  keyExtractor,
  renderRow,
  estimatedRowHeight,
  header,
  ...rest
}: Props<Item>) {
  const { wordZoom, zoom } = useBreakpoints();
  const textHeight = useWindowDimensions().height / zoom;
  const [layout] = useState(createRowLayout);
  const keys = data.map(keyExtractor);
  const estimate = estimatedRowHeight * wordZoom + CARD_GAP;

  return (
    <CellContext value={layout}>
      <FlatList
        initialNumToRender={Math.ceil(textHeight / (estimatedRowHeight + CARD_GAP))}
        windowSize={3}
        // By default rows are added every 50 ms, which fast scrolling outruns.
        scrollEventThrottle={16}
        maxToRenderPerBatch={20}
        updateCellsBatchingPeriod={16}
        {...rest}
        data={data}
        keyExtractor={keyExtractor}
        getItemLayout={(_, index) => layout.layoutOf(keys, estimate, index)}
        ListHeaderComponent={
          <View
            style={header ? styles.spaced : undefined}
            onLayout={({ nativeEvent }) => layout.measureHeader(nativeEvent.layout.height)}
          >
            {header}
          </View>
        }
        CellRendererComponent={MeasuredCell}
        renderItem={({ item }) => renderRow(item)}
      />
    </CellContext>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: CARD_GAP } });
