import { ServiceInput, type Category, type Service } from '@foyer/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { confirmArchiving } from '@/components/catalogue-editor/archiving';
import { reviewIfNeeded } from '@/components/queue/ReviewNotice';
import { Button } from '@/components/ui/Button';
import { Submit } from '@/components/ui/form/Submit';
import { Notice } from '@/components/ui/Notice';
import { AwaitingScreen, Screen } from '@/components/ui/Screen';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { saveService, useServiceToEdit } from '@/lib/hooks/use-catalogue-editing';
import { useToday } from '@/lib/hooks/use-clock';
import { submittingDraft, useDraftForm } from '@/lib/hooks/use-form';
import { usePhotoDraft } from '@/lib/hooks/use-photo-draft';
import { useLeave } from '@/lib/hooks/use-leave';
import { readDraft } from '@/lib/stores/draft-store';
import { showSuccess } from '@/lib/stores/overlay-store';
import { DetailsSection, QuestionsSection } from './DetailsSections';
import { SpecialDates, WeeklyHours } from './HoursSections';
import { CardPreview, SlotPreview } from './Previews';
import { RulesSection } from './RulesSection';
import { blankService, withoutPastDates } from './service-form';

interface Props {
  categories: Category[];
  /** Left out for a new one, which starts in `categoryId`. */
  service?: Service;
  categoryId: string;
}

function ServiceForm({ categories, service, categoryId }: Props): ReactNode {
  const today = useToday();
  const draftName = service ? `service:${service.id}` : `new-service:${categoryId}`;
  const initial = service ? withoutPastDates(service, today) : blankService(categoryId);
  const [resumed, setResumed] = useState(() => Object.keys(readDraft(draftName) ?? {}).length > 0);
  const [form, draft] = useDraftForm(draftName, ServiceInput, initial);
  const newCover = usePhotoDraft(draftName, 1);

  // Whether a visit fits a shift is said beside its length, and new hours can change the answer.
  useEffect(
    () =>
      form.subscribe({
        name: ['schedule.weeklyHours', 'schedule.overrides'],
        formState: { values: true },
        callback: () =>
          form.getFieldState('durationMin').invalid && void form.trigger('durationMin'),
      }),
    [form],
  );

  const leave = useLeave();
  const submit = submittingDraft(
    form,
    draft,
    (input, key) =>
      newCover.submit(([id]) =>
        saveService(service?.id, { ...input, coverPhotoId: id ?? input.coverPhotoId }, key),
      ),
    () => {
      showSuccess(service ? 'Service saved' : 'Service added');
      leave();
      if (service) void reviewIfNeeded();
    },
  );

  function discard(): void {
    newCover.photos.forEach(({ file }) => newCover.remove(file));
    draft.discard();
    setResumed(false);
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={service ? 'Edit service' : 'New service'}
        subtitle={service?.name}
        actions={
          service?.active && (
            <Button
              compact
              look="outline"
              icon="archive"
              label="Archive"
              onPress={() => confirmArchiving(service, () => leave())}
            />
          )
        }
        footer={<Submit form={form} label={service ? 'Save' : 'Add Service'} onPress={submit} />}
      >
        {resumed && (
          <Notice tone="info" message="These are your unsaved changes from last time.">
            <Button compact look="outline" label="Discard Changes" onPress={discard} />
          </Notice>
        )}
        <DetailsSection {...{ form, categories, newCover }} />
        <CardPreview form={form} categories={categories} cover={newCover.photos[0]} />
        <WeeklyHours form={form} />
        <SpecialDates form={form} />
        <RulesSection form={form} />
        <SlotPreview form={form} />
        <QuestionsSection form={form} />
      </Screen>
    </FormProvider>
  );
}

function SavedService({ id, categories }: { id: string; categories: Category[] }): ReactNode {
  const query = useServiceToEdit(id);
  if (!query.data) return <AwaitingScreen query={query} />;
  return (
    <ServiceForm categories={categories} service={query.data} categoryId={query.data.categoryId} />
  );
}

export function ServiceEditor(): ReactNode {
  const { id, categoryId = '' } = useLocalSearchParams<{ id?: string; categoryId?: string }>();
  const query = useCatalogue();
  const categories = query.data?.categories;
  if (!categories) return <AwaitingScreen query={query} />;
  return id ? (
    <SavedService id={id} categories={categories} />
  ) : (
    <ServiceForm categories={categories} categoryId={categoryId} />
  );
}
