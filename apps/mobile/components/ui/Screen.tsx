import {
  use,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  FlatList,
  RefreshControl,
  View,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/lib/device/keyboard';
import { rowWindow } from '@/lib/device/lists';
import { useAction } from '@/lib/hooks/use-action';
import type { Loadable, Paged } from '@/lib/hooks/use-paged';
import { Button } from './Button';
import { BackBar, Header, InTabsContext, type HeaderProps } from './Header';
import { StaleBanner } from './StaleBanner';
import { Awaiting, Empty, Loaded, type EmptyProps } from './States';

interface FrameProps extends HeaderProps, PropsWithChildren {
  /** The screen's main query: pulled to refresh, and dated by the Offline banner. */
  query?: Loadable<unknown>;
}

/** The page, its safe area, banner and Back. */
function Frame({ query, actions, children }: FrameProps): ReactNode {
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      <StaleBanner query={query} />
      <BackBar actions={actions} />
      {children}
    </View>
  );
}

function useScrollProps(query: Loadable<unknown> | undefined, gap: number): ScrollViewProps {
  const inTabs = use(InTabsContext);
  const { bottom } = useSafeAreaInsets();
  const [pull, refreshing] = useAction(() => !query?.isPaused && query?.refetch());
  return {
    keyboardShouldPersistTaps: 'handled',
    refreshControl: query && <RefreshControl refreshing={refreshing} onRefresh={pull} />,
    contentContainerStyle: {
      width: '100%',
      maxWidth: 680,
      alignSelf: 'center',
      gap,
      paddingHorizontal: 16,
      paddingTop: inTabs ? 16 : 4,
      paddingBottom: bottom + (inTabs ? 110 : 24),
    },
  };
}

interface ScreenProps extends FrameProps {
  /** Fixed at the bottom and clear of the keyboard: Submit, or a reply box. */
  footer?: ReactNode;
  scroll?: ScrollViewProps & { ref?: Ref<ScrollView> };
}

export function Screen({ footer, scroll, children, ...frame }: ScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Frame {...frame}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 16}
        {...useScrollProps(frame.query, 12)}
        {...(scroll as ScrollViewProps)}
      >
        <Header {...frame} />
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View className="border-t border-hairline bg-card" style={{ paddingBottom: bottom }}>
            <View
              className="w-full max-w-column gap-2.5 self-center px-4 py-3"
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </Frame>
  );
}

/** In place of a screen that can't be drawn until its record is here. */
export const AwaitingScreen = ({ query }: { query: Loadable<unknown> }): ReactNode => (
  <Screen query={query}>
    <Awaiting query={query} />
  </Screen>
);

interface ListScreenProps<Item> extends FrameProps {
  query: Loadable<Item[]> & Partial<Pick<Paged<Item>, 'hasMore' | 'loadMore'>>;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyProps;
}

/** A screen that is one long list. Its children (search, filters) stand above the rows. */
export function ListScreen<Item extends { id: string }>(props: ListScreenProps<Item>): ReactNode {
  const { query, renderItem, empty, children, ...header } = props;
  const { hasMore, loadMore } = query;
  return (
    <Frame query={query} actions={header.actions}>
      <FlatList
        // The list doesn't measure a gap, and would draw the wrong rows far down. So each is padded.
        {...useScrollProps(query, 0)}
        data={query.data}
        renderItem={({ item }) => <View className="pb-2.5">{renderItem(item)}</View>}
        {...rowWindow(query.data?.length ?? 0, loadMore)}
        ListHeaderComponent={
          <View className="gap-3 pb-2.5">
            <Header {...header} />
            {children}
          </View>
        }
        ListEmptyComponent={
          <View>
            <Loaded query={query}>{() => <Empty {...empty} />}</Loaded>
          </View>
        }
        ListFooterComponent={
          hasMore && loadMore ? (
            <Button look="link" label="Show more" needsServer onPress={loadMore} />
          ) : null
        }
      />
    </Frame>
  );
}
