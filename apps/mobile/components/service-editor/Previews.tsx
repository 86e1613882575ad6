import {
  SlotPreviewInput,
  type CatalogueService,
  type Category,
  type SlotDay,
  type SlotDays,
} from '@foyer/domain';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ServiceCard } from '@/components/catalogue/ServiceCard';
import { Caption, Section } from '@/components/ui/Card';
import { DayPicker } from '@/components/ui/DayPicker';
import { Notice } from '@/components/ui/Notice';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useSlotPreview } from '@/lib/hooks/use-catalogue-editing';
import { useToday } from '@/lib/hooks/use-clock';
import { useDebounced } from '@/lib/hooks/use-debounced';
import type { Loadable } from '@/lib/hooks/use-paged';
import type { PhotoRef } from '@/lib/hooks/use-photo-source';
import { counted, facts, relativeDay } from '@/lib/utils/format';
import type { ServiceFormProps } from './service-form';

/** The next two weeks by the form as it stands or, while that is invalid, as it last stood. */
function useDraftSlots({ form }: ServiceFormProps): { query: Loadable<SlotDays>; valid: boolean } {
  const [durationMin, schedule] = useWatch({
    control: form.control,
    name: ['durationMin', 'schedule'],
  });
  const settled = useDebounced(JSON.stringify({ durationMin, schedule }));
  const { data: input } = SlotPreviewInput.safeParse(JSON.parse(settled));
  return { query: useSlotPreview(input), valid: input !== undefined };
}

function firstSlot(days: SlotDay[] = []): CatalogueService['nextFree'] {
  const day = days.find(({ slots }) => slots.length > 0);
  return day ? { date: day.date, ...day.slots[0]! } : null;
}

interface CardPreviewProps extends ServiceFormProps {
  categories: Category[];
  cover: PhotoRef | undefined;
}

export function CardPreview({ form, categories, cover }: CardPreviewProps): ReactNode {
  const {
    name,
    summary = '',
    priceNote = '',
    durationMin,
    coverPhotoId = null,
    categoryId,
  } = useWatch({ control: form.control });
  const nextFree = firstSlot(useDraftSlots({ form }).query.data?.days);
  return (
    <View role="group" aria-label="Card preview" className="mb-2 gap-2">
      <Caption>What residents will see</Caption>
      <ServiceCard
        service={{
          name: name?.trim() || 'Service name',
          durationMin: Number(durationMin) || 0,
          ...{ summary, priceNote, coverPhotoId, nextFree },
        }}
        categoryIcon={categories.find(({ id }) => id === categoryId)?.icon}
        cover={cover}
      />
    </View>
  );
}

function Fortnight({ days }: { days: SlotDay[] }): ReactNode {
  const today = useToday();
  const [picked, setPicked] = useState<string>();
  const [shown, setShown] = useState<string>();
  const first = firstSlot(days);
  if (!first) {
    return (
      <Notice
        tone="attention"
        message="No times in the next two weeks. Check the hours, the length of a visit and the notice."
      />
    );
  }
  const date = picked ?? first.date;
  const dayOf = (wanted: string): SlotDay | undefined => days.find((day) => day.date === wanted);
  const slots = dayOf(date)?.slots ?? [];

  return (
    <>
      <DayPicker
        shown={shown ?? date}
        onShow={setShown}
        earliest={days[0]!.date}
        latest={days.at(-1)!.date}
        selected={date}
        onSelect={setPicked}
        markOf={(marked) => (dayOf(marked)?.state === 'closed' ? { note: 'Closed' } : undefined)}
      />
      <Text variant="small" tone="muted">
        {facts(relativeDay(date, today), counted(slots.length, 'start'), 'before any bookings')}
      </Text>
      <View role="list" aria-label="Start times" className="flex-row flex-wrap gap-1.5">
        {slots.map(({ start, time }) => (
          <View
            key={start}
            role="listitem"
            className="min-w-[58px] items-center rounded-sm bg-brand-tint py-1.5"
          >
            <Text variant="label" tone="brand">
              {time}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

export function SlotPreview({ form }: ServiceFormProps): ReactNode {
  const { query, valid } = useDraftSlots({ form });
  return (
    <Section title="Times this offers" icon="eye">
      {valid ? (
        <Loaded query={query} rows={1}>
          {({ days }) => <Fortnight days={days} />}
        </Loaded>
      ) : (
        <Notice message="Correct the hours and rules above to see the times." />
      )}
    </Section>
  );
}
