import { addDays, type RequestSummary } from '@foyer/domain';
import { useState, type ReactNode } from 'react';
import { RequestCard } from '@/components/requests/RequestCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { DateSheet } from '@/components/ui/overlay/DateSheet';
import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Empty, Loaded } from '@/components/ui/States';
import { useClosures } from '@/lib/hooks/use-catalogue-editing';
import { useToday, useZoneNote } from '@/lib/hooks/use-clock';
import { useDay } from '@/lib/hooks/use-desk';
import { counted, facts, formatDate } from '@/lib/utils/format';
import { DayTimeline } from './DayTimeline';

const views = [
  { value: 'timeline', label: 'Timeline' },
  { value: 'list', label: 'List' },
];

function tally(requests: RequestSummary[]): string {
  const lifts = requests.filter(({ recordType }) => recordType === 'lift').length;
  return facts(counted(requests.length - lifts, 'booking'), lifts > 0 && `${lifts} for the lift`);
}

export function CalendarScreen(): ReactNode {
  const today = useToday();
  const zoneNote = useZoneNote();
  // Until a day is chosen it follows today, also on a screen that stays open overnight.
  const [chosen, setChosen] = useState<string>();
  const [jumping, setJumping] = useState(false);
  const [view, setView] = useState('timeline');
  const date = chosen ?? today;
  const show = (day: string): void => setChosen(day === today ? undefined : day);
  const query = useDay(date);
  const closure = useClosures().data?.find(({ from, to }) => from <= date && date <= to);

  return (
    <Screen
      title="Calendar"
      subtitle={facts(query.data ? tally(query.data) : 'Bookings and the lift', zoneNote)}
      actions={
        date !== today && (
          <Button compact look="outline" label="Today" onPress={() => show(today)} />
        )
      }
      query={query}
    >
      <Card flush className="p-1.5">
        <PeriodStepper
          title={formatDate(date)}
          unit="day"
          badge={date === today && <Pill label="Today" tone="good" />}
          onStep={(by) => show(addDays(date, by))}
          opener={{ label: 'go to a date', open: jumping, onPress: () => setJumping(true) }}
        />
      </Card>
      {closure && (
        <Notice
          tone="info"
          title="Services are closed"
          message={closure.reason || 'Only the lift can be reserved.'}
        />
      )}
      <Loaded query={query}>
        {(requests) =>
          requests.length === 0 ? (
            <Empty
              icon="calendar"
              title="Nothing on this day"
              message="Bookings and lift slots appear here as they are made."
            />
          ) : (
            <>
              <Segments label="View" options={views} value={view} onChange={setView} />
              {view === 'timeline' ? (
                <DayTimeline date={date} requests={requests} />
              ) : (
                requests.map((request) => <RequestCard key={request.id} request={request} />)
              )}
            </>
          )
        }
      </Loaded>
      {jumping && (
        <DateSheet
          title="Go to a date"
          value={date}
          onPick={show}
          onClose={() => setJumping(false)}
        />
      )}
    </Screen>
  );
}
