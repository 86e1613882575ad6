import { useEffect, useRef, useState, type Ref } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import type { Thread } from '@/lib/hooks/use-thread';

const nearby = 80;

interface ThreadScroll {
  scroll: ScrollViewProps & { ref: Ref<ScrollView> };
  onThreadLayout: (event: LayoutChangeEvent) => void;
  showLatest: () => void;
  loadEarlier: () => void;
  /** New messages below what is in view. */
  unseen: number;
}

/**
 * Scrolling for a thread at the foot of a page: it follows new messages while the reader is at the
 * end, and keeps their place while earlier ones are put in above.
 */
export function useThreadScroll({ messages }: Thread, unreadCount: number): ThreadScroll {
  const view = useRef<ScrollView>(null);
  const page = useRef({
    offset: 0,
    height: 0,
    viewport: 0,
    threadTop: 0,
    following: false,
    holding: false,
  });

  // Opening the screen marks messages read, so the ones not yet scrolled to are counted here.
  const [tally, setTally] = useState({ unread: 0, unseen: 0 });
  if (tally.unread !== unreadCount) {
    setTally({
      unread: unreadCount,
      unseen: tally.unseen + Math.max(0, unreadCount - tally.unread),
    });
  }

  // On phones the keyboard covers the end of the page without resizing it.
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      if (page.current.following) view.current?.scrollToEnd();
    });
    return () => shown.remove();
  }, []);

  function noteIfAtEnd(): boolean {
    const { offset, height, viewport, threadTop } = page.current;
    const atEnd =
      viewport > 0 && threadTop > 0 && height > threadTop && height - viewport - offset < nearby;
    if (atEnd && messages.data && tally.unseen > 0) setTally({ ...tally, unseen: 0 });
    return atEnd;
  }

  function showLatest(): void {
    page.current.following = true;
    view.current?.scrollToEnd({ animated: false });
    setTally({ ...tally, unseen: 0 });
  }

  function loadEarlier(): void {
    if (!messages.hasMore) return;
    page.current.holding = true;
    messages.loadMore();
  }

  return {
    unseen: tally.unseen,
    showLatest,
    loadEarlier,
    onThreadLayout({ nativeEvent }) {
      page.current.threadTop = nativeEvent.layout.y;
      noteIfAtEnd();
    },
    scroll: {
      ref: view,
      scrollEventThrottle: 32,
      onLayout({ nativeEvent }) {
        page.current.viewport = nativeEvent.layout.height;
        if (page.current.following) view.current?.scrollToEnd({ animated: false });
      },
      onScroll({ nativeEvent }) {
        const { offset: before, threadTop, following } = page.current;
        const offset = nativeEvent.contentOffset.y;
        page.current.offset = offset;
        page.current.following = noteIfAtEnd() || (following && offset >= before);
        if (offset < before && Math.abs(offset - threadTop) < 3 * nearby) loadEarlier();
      },
      onContentSizeChange(_, height) {
        const { offset, height: before, following, holding } = page.current;
        Object.assign(page.current, { height, holding: false });
        if (holding) view.current?.scrollTo({ y: offset + height - before, animated: false });
        else if (following) showLatest();
        else noteIfAtEnd();
      },
    },
  };
}
