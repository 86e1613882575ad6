import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '@/lib/hooks/use-clock';
import { addMonths, formatMonth } from '@/lib/utils/months';
import { Button } from '../Button';
import { Card } from '../Card';
import { DayGrid } from '../DayGrid';
import { PeriodStepper } from '../PeriodStepper';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  value: string | undefined;
  earliest?: string;
  onPick: (date: string) => void;
  onClose: () => void;
}

/** A jump to any date. */
export function DateSheet({ title, value, earliest = '', onPick, onClose }: Props): ReactNode {
  const today = useToday();
  const [shown, setShown] = useState(value ?? (earliest > today ? earliest : today));
  const move = (months: number): void => setShown(addMonths(shown, months));

  function pick(date: string): void {
    onClose();
    onPick(date);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card flush className="min-h-[420px] gap-3 p-2">
        <PeriodStepper title={formatMonth(shown)} unit="month" onStep={move} />
        <DayGrid
          span="month"
          around={shown}
          selected={value}
          onSelect={pick}
          markOf={(date) => ({ disabled: date < earliest })}
        />
      </Card>
      <View className="flex-row justify-between">
        <Button look="link" label="Previous year" onPress={() => move(-12)} />
        <Button look="link" label="Today" disabled={today < earliest} onPress={() => pick(today)} />
        <Button look="link" label="Next year" onPress={() => move(12)} />
      </View>
    </Sheet>
  );
}
