import type { RowWindow } from './lists';

/**
 * Every loaded row is drawn. A window of rows can end up blank or stuck on the web, where a list
 * isn't told that a row has moved, and a covered screen reports no size and no scroll position.
 */
export const rowWindow = (rows: number, loadMore?: () => void): RowWindow => ({
  disableVirtualization: true,
  initialNumToRender: Math.max(1, rows),
  scrollEventThrottle: 100,
  onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    if (contentSize.height - contentOffset.y < 2 * layoutMeasurement.height) loadMore?.();
  },
});
