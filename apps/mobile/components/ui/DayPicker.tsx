import { addDays } from '@foyer/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { addMonths, formatMonth, monthEnd, monthStart, weekStart } from '@/lib/utils/months';
import { DayGrid, type DayChoice } from './DayGrid';
import { PeriodStepper } from './PeriodStepper';

const spans = {
  week: {
    first: weekStart,
    last: (date: string) => addDays(weekStart(date), 6),
    step: (date: string, by: number) => addDays(weekStart(date), 7 * by),
  },
  month: { first: monthStart, last: monthEnd, step: addMonths },
};

interface Props extends DayChoice {
  /** A date in the week or month on show. */
  shown: string;
  onShow: (date: string) => void;
  earliest: string;
  latest: string;
}

/** A week strip that opens to the month. */
export function DayPicker({
  shown,
  onShow,
  earliest,
  latest,
  markOf,
  selected,
  onSelect,
}: Props): ReactNode {
  const [span, setSpan] = useState<keyof typeof spans>('week');
  const { first, last, step } = spans[span];
  const withinRange = (date: string): string =>
    date < earliest ? earliest : date > latest ? latest : date;

  return (
    <View className="gap-3">
      <PeriodStepper
        title={formatMonth(shown)}
        unit={span}
        canGoBack={first(shown) > earliest}
        canGoOn={last(shown) < latest}
        onStep={(by) => onShow(withinRange(step(shown, by)))}
        opener={{
          label: 'whole month',
          open: span === 'month',
          onPress: () => setSpan(span === 'week' ? 'month' : 'week'),
        }}
      />
      <View className="-mx-2.5">
        <DayGrid
          span={span}
          around={shown}
          selected={selected}
          markOf={(date) => (date === withinRange(date) ? markOf?.(date) : { disabled: true })}
          onSelect={(date) => {
            setSpan('week');
            onShow(date);
            onSelect(date);
          }}
        />
      </View>
    </View>
  );
}
