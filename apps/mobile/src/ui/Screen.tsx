import { color, space } from "@ips/shared/tokens";
import { type ReactElement, type ReactNode, useState } from "react";
import {
  FlatList,
  Platform,
  RefreshControl,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
} from "react-native";
import { Column } from "./Layout";
import { type LoadableList, Loaded, LoadMore } from "./Loaded";
import { useIsOffline } from "./Offline";
import { ScreenFrame, type ScreenFrameProps, useGutters } from "./ScreenFrame";

interface ScrollingProps extends ScreenFrameProps {
  /** Pull to refresh. The spinner stays until a returned promise settles. */
  onRefresh?: () => unknown;
}

function useScrolling({ width, onRefresh }: ScrollingProps): ScrollViewProps {
  const [refreshing, setRefreshing] = useState(false);
  const offline = useIsOffline();
  const refresh = (): void => {
    setRefreshing(true);
    void Promise.resolve(onRefresh?.()).finally(() => setRefreshing(false));
  };
  return {
    contentContainerStyle: [useGutters(width), styles.content],
    keyboardShouldPersistTaps: "handled",
    // Lets the keyboard scroll a page that has nothing else to focus.
    ...(Platform.OS === "web" && { tabIndex: 0 }),
    refreshControl: onRefresh && (
      <RefreshControl refreshing={refreshing && !offline} onRefresh={refresh} colors={[color.greenButton]} />
    ),
  };
}

export function Screen({ children, ...frame }: ScrollingProps & { children: ReactNode }): ReactElement {
  const scrolling = useScrolling(frame);
  return (
    <ScreenFrame {...frame}>
      <ScrollView {...scrolling}>{children}</ScrollView>
    </ScreenFrame>
  );
}

interface ListScreenProps<Item> extends ScrollingProps {
  query: LoadableList<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Stays in view above the list. */
  pinned?: ReactNode;
  /** Rows that touch, as in a table. Few are drawn at once, since one change may redraw them all. */
  dense?: boolean;
  /** Dialogs. */
  children?: ReactNode;
}

/** A long list, drawn only where it is in view, with its loading, error and empty states. */
export function ListScreen<Item>(props: ListScreenProps<Item>): ReactElement {
  const { query, keyOf, renderItem, header, empty, skeleton, pinned, dense, children, ...frame } = props;
  const gutters = useGutters(frame.width);
  const scrolling = useScrolling({ onRefresh: () => query.refetch(), ...frame });
  return (
    <ScreenFrame updatedAt={query.dataUpdatedAt} {...frame}>
      {pinned ? <Column style={gutters}>{pinned}</Column> : null}
      <FlatList
        {...scrolling}
        {...(dense && { contentContainerStyle: [gutters, styles.dense], windowSize: 3 })}
        data={query.data}
        // Three screens each way, in small batches, so that drawing them never holds up a touch.
        windowSize={7}
        maxToRenderPerBatch={5}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderItem(item, index)}
        ListHeaderComponent={
          <Column>
            {header}
            <Loaded query={query} empty={empty} skeleton={skeleton}>
              {() => null}
            </Loaded>
          </Column>
        }
        ListFooterComponentStyle={dense && styles.underRows}
        ListFooterComponent={<LoadMore query={query} />}
      />
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  dense: { paddingBottom: space.xl },
  underRows: { paddingTop: space.md },
  content: { gap: space.md, paddingTop: space.sm, paddingBottom: space.xl },
});
