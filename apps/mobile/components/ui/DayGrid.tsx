import { addDays, dayOfMonth, monthName, weekdayNames, weekdayOf, weekdays } from '@foyer/domain';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import { useToday } from '@/lib/hooks/use-clock';
import { cx } from '@/lib/utils/cx';
import { monthStart, weekStart } from '@/lib/utils/months';
import { asRadio } from './Chips';
import { Tap } from './Tap';
import { Text } from './Text';

export interface DayMark {
  /** Greys the day, with this word under its number. */
  note?: string;
  disabled?: boolean;
}

export interface DayChoice {
  selected: string | undefined;
  onSelect: (date: string) => void;
  markOf?: (date: string) => DayMark | undefined;
}

const DayChoiceContext = createContext<DayChoice>({ selected: undefined, onSelect: () => {} });

function Day({ date }: { date: string }): ReactNode {
  const { selected, onSelect, markOf } = use(DayChoiceContext);
  const { note, disabled } = markOf?.(date) ?? {};
  const chosen = date === selected;
  const isToday = date === useToday();
  const greyed = note !== undefined || disabled;
  const name = `${weekdayNames[weekdayOf(date)]} ${dayOfMonth(date)} ${monthName(date)}`;
  const restingTone = greyed ? 'muted' : 'brand';

  return (
    <Tap
      {...asRadio(chosen, () => onSelect(date))}
      aria-label={note ? `${name}, ${note.toLowerCase()}` : name}
      disabled={disabled}
      style={disabled && { opacity: 0.45 }}
      className="w-full px-px"
    >
      <View
        className={cx(
          'min-h-12 items-center justify-center rounded-md',
          chosen ? 'bg-brand-fill' : greyed ? 'bg-transparent' : 'bg-brand-tint',
        )}
      >
        <Text
          variant={greyed ? 'body' : 'figure'}
          tone={chosen ? 'on-fill' : restingTone}
          maxFontSizeMultiplier={1.3}
        >
          {dayOfMonth(date)}
        </Text>
        {(note || isToday) && (
          <Text
            variant="meta"
            tone={chosen ? 'on-fill' : restingTone}
            maxFontSizeMultiplier={1}
            className="tracking-[-0.5px]"
          >
            {note ?? 'Today'}
          </Text>
        )}
      </View>
    </Tap>
  );
}

// Only the date's text is read: its timestamp would shift with the device's zone.
const CalendarDay = ({ date }: { date?: DateData }): ReactNode =>
  date && <Day date={date.dateString} />;
const NoHeader = (): ReactNode => null;

const calendarTheme = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 1,
} as CalendarProps['theme'];

interface Props extends DayChoice {
  span: 'week' | 'month';
  /** Any date in the week or month to draw. */
  around: string;
}

export function DayGrid({ span, around, ...choice }: Props): ReactNode {
  return (
    <DayChoiceContext value={choice}>
      <View role="radiogroup" aria-label="Date" className="gap-1.5">
        <View aria-hidden className="flex-row">
          {weekdays.map((day) => (
            <Text
              key={day}
              variant="meta"
              tone="muted"
              maxFontSizeMultiplier={1.2}
              className="flex-1 text-center"
            >
              {weekdayNames[day].slice(0, 3)}
            </Text>
          ))}
        </View>
        {span === 'week' ? (
          <View className="flex-row">
            {weekdays.map((day, index) => (
              <View key={day} className="flex-1">
                <Day date={addDays(weekStart(around), index)} />
              </View>
            ))}
          </View>
        ) : (
          <Calendar
            key={monthStart(around)}
            // The middle of the month is in the same month in every zone.
            initialDate={addDays(monthStart(around), 14)}
            firstDay={1}
            hideExtraDays
            customHeader={NoHeader}
            dayComponent={CalendarDay}
            theme={calendarTheme}
            style={{ paddingLeft: 0, paddingRight: 0 }}
          />
        )}
      </View>
    </DayChoiceContext>
  );
}
