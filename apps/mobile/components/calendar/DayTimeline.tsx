import { clockTime, MINUTE, type RequestSummary } from '@foyer/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/hooks/use-account';
import { useNow } from '@/lib/hooks/use-clock';
import { layOutDay, type Cluster } from './day-layout';
import { VisitBlock } from './VisitBlock';

const HOUR_HEIGHT = 104;
const NARROWEST_LANE = 110;
const GUTTER = 46;
const GAP = 3;

interface LanesProps {
  cluster: Cluster;
  width: number;
  /** Points to a minute. */
  scale: number;
}

function Lanes({ cluster, width, scale }: LanesProps): ReactNode {
  const fitting = width / (NARROWEST_LANE * useWindowDimensions().fontScale);
  // Lanes never get too narrow to read. They scroll sideways, and the one cut in half says so.
  const inView =
    cluster.lanes <= fitting ? cluster.lanes : Math.max(1, Math.floor(fitting - 0.3)) + 0.4;
  const laneWidth = width / inView;

  return (
    <ScrollView horizontal contentContainerStyle={{ width: Math.floor(laneWidth * cluster.lanes) }}>
      {cluster.blocks.map(({ request, from, until, lane, laneSpan }) => (
        <VisitBlock
          key={request.id}
          request={request}
          short={until - from < 60}
          frame={{
            top: (from - cluster.from) * scale + GAP / 2,
            height: (until - from) * scale - GAP,
            left: lane * laneWidth,
            width: laneSpan * laneWidth - GAP,
          }}
        />
      ))}
    </ScrollView>
  );
}

function NowLine({
  date,
  topOf,
  hours,
}: {
  date: string;
  topOf: (minutes: number) => number;
  hours: number[];
}): ReactNode {
  const { utcOffsetMin } = useAccount().building;
  const minutes = (useNow() - Date.parse(date)) / MINUTE + utcOffsetMin;
  if (minutes < hours[0]! * 60 || minutes > hours.at(-1)! * 60) return null;
  return (
    <View
      role="img"
      aria-label={`Now, ${clockTime(Math.floor(minutes))}`}
      className="absolute inset-x-0 h-2 flex-row items-center"
      style={{ top: topOf(minutes) - 4, marginLeft: GUTTER - 8 }}
    >
      <View className="h-2 w-2 rounded-full bg-bad" />
      <View className="h-px flex-1 bg-bad" />
    </View>
  );
}

/**
 * The hours from a day's first visit to its last. react-native-calendars packs the lanes, but its
 * own view is fixed to the window's width and the device's zone, so the drawing is done here.
 */
export function DayTimeline({
  date,
  requests,
}: {
  date: string;
  requests: RequestSummary[];
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const clusters = useMemo(() => layOutDay(date, requests), [date, requests]);

  const firstHour = Math.floor(clusters[0]!.from / 60);
  const lastHour = Math.ceil(clusters.at(-1)!.until / 60);
  const hours = Array.from({ length: lastHour - firstHour + 1 }, (_, index) => firstHour + index);
  const scale = (HOUR_HEIGHT * Math.max(1, fontScale)) / 60;
  const topOf = (minutes: number): number => (minutes - firstHour * 60) * scale;

  return (
    <Card flush className="py-5 pl-2.5 pr-2">
      <View
        style={{ height: topOf(lastHour * 60) }}
        onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
      >
        {hours.map((hour) => (
          <View
            key={hour}
            aria-hidden
            className="absolute inset-x-0 h-4 flex-row items-center"
            style={{ top: topOf(hour * 60) - 8 }}
          >
            <Text variant="meta" tone="muted" maxFontSizeMultiplier={1.1} style={{ width: GUTTER }}>
              {clockTime(hour * 60)}
            </Text>
            <View className="h-px flex-1 bg-hairline" />
          </View>
        ))}
        <NowLine {...{ date, topOf, hours }} />
        {width > 0 &&
          clusters.map((cluster) => (
            <View
              key={cluster.from}
              className="absolute right-0"
              style={{
                left: GUTTER,
                top: topOf(cluster.from),
                height: (cluster.until - cluster.from) * scale,
              }}
            >
              <Lanes cluster={cluster} width={width - GUTTER} scale={scale} />
            </View>
          ))}
      </View>
    </Card>
  );
}
