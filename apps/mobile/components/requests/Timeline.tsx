import { formatLocalTime, statusLabels, stepLabels, type StatusEvent } from '@foyer/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { statusTones } from '@/lib/constants/request-meta';
import { useToday } from '@/lib/hooks/use-clock';
import { usePalette } from '@/lib/theme/use-palette';
import { cx } from '@/lib/utils/cx';
import { facts, relativeTime } from '@/lib/utils/format';

function headline({ action, to, byRole }: StatusEvent): string {
  if (action !== 'create') return stepLabels[action];
  return byRole === 'staff' ? 'Booked by the concierge' : statusLabels[to];
}

export function Timeline({ events }: { events: StatusEvent[] }): ReactNode {
  const today = useToday();
  const palette = usePalette();
  const wasMoved = events.filter(({ startLocal }) => startLocal).length > 1;

  return (
    <Section title="Timeline" icon="clock">
      <View role="list" aria-label="Timeline">
        {events.map((event, index) => {
          const latest = index === events.length - 1;
          return (
            <View key={event.id} role="listitem" className="flex-row gap-3">
              <View className="w-3 items-center">
                <View
                  className="mt-1 h-3 w-3 rounded-full"
                  style={{ backgroundColor: palette[latest ? statusTones[event.to] : 'hairline'] }}
                />
                {!latest && <View className="-mb-1 w-0.5 flex-1 bg-hairline" />}
              </View>
              <View className={cx('flex-1 gap-0.5', latest ? 'pb-0' : 'pb-4')}>
                <Text variant="strong">
                  {facts(
                    headline(event),
                    wasMoved && event.startLocal && formatLocalTime(event.startLocal),
                  )}
                </Text>
                <Text variant="meta" tone="muted">
                  {facts(event.byName, relativeTime(event.atLocal, today))}
                </Text>
                {event.reason ? <Text variant="small">{`“${event.reason}”`}</Text> : null}
              </View>
            </View>
          );
        })}
      </View>
    </Section>
  );
}
