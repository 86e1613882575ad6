import type { Announcement } from '@foyer/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  interpolateColor,
  useAnimatedRef,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { IconButton } from '@/components/ui/Button';
import { useAnnouncements } from '@/lib/hooks/use-announcements';
import { usePalette } from '@/lib/theme/use-palette';
import { AnnouncementCard } from './AnnouncementCard';

const latestShown = 5;
const gap = 10;

function Dot({ index, position }: { index: number; position: SharedValue<number> }): ReactNode {
  const { outline, 'brand-fill': brand } = usePalette();
  const stretch = useAnimatedStyle(() => {
    const distance = Math.min(1, Math.abs(position.get() - index));
    return {
      width: interpolate(distance, [0, 1], [24, 6]),
      backgroundColor: interpolateColor(distance, [0, 1], [brand, outline]),
    };
  });
  return <Animated.View style={[{ height: 6, borderRadius: 3 }, stretch]} />;
}

function Pages({ announcements }: { announcements: Announcement[] }): ReactNode {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const position = useSharedValue(0);
  const [page, setPage] = useState(0);
  const [width, setWidth] = useState(0);
  const animated = !useReducedMotion();
  const turn = (by: number): void =>
    scroller.current?.scrollTo({ x: (page + by) * width, animated });

  return (
    <View role="region" aria-label="Announcements">
      <Animated.ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        style={{ marginHorizontal: -gap / 2 }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => {
          const reached = width > 0 ? nativeEvent.contentOffset.x / width : 0;
          position.set(reached);
          setPage(Math.round(reached));
        }}
      >
        {width > 0 &&
          announcements.map((announcement) => (
            <View
              key={announcement.id}
              className="grow"
              style={{ width, paddingHorizontal: gap / 2 }}
            >
              <AnnouncementCard announcement={announcement} />
            </View>
          ))}
      </Animated.ScrollView>
      {announcements.length > 1 && (
        <View className="-mb-3 flex-row items-center justify-center gap-1.5">
          <IconButton
            look="bare"
            icon="left"
            label="Previous announcement"
            disabled={page === 0}
            onPress={() => turn(-1)}
          />
          {announcements.map(({ id }, index) => (
            <Dot key={id} index={index} position={position} />
          ))}
          <IconButton
            look="bare"
            icon="right"
            label="Next announcement"
            disabled={page === announcements.length - 1}
            onPress={() => turn(1)}
          />
        </View>
      )}
    </View>
  );
}

export function AnnouncementCarousel(): ReactNode {
  const latest = useAnnouncements().data?.slice(0, latestShown) ?? [];
  // A changed list starts again from its first page, so that a new announcement is seen.
  return (
    latest.length > 0 && <Pages key={latest.map(({ id }) => id).join()} announcements={latest} />
  );
}
