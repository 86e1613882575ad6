import type { FlatListProps, ScrollViewProps } from 'react-native';

export type RowWindow = ScrollViewProps &
  Pick<
    FlatListProps<unknown>,
    'initialNumToRender' | 'windowSize' | 'onEndReached' | 'disableVirtualization'
  >;

/** Which of a long list's rows are drawn, and when it asks for more. */
export const rowWindow = (_rows: number, loadMore?: () => void): RowWindow => ({
  initialNumToRender: 7,
  windowSize: 7,
  onEndReached: loadMore,
});
