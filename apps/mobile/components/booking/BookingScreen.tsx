import {
  Access,
  bookingInputFor,
  limits,
  type Catalogue,
  type CatalogueService,
} from '@foyer/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { PhotoWells } from '@/components/photos/PhotoWells';
import { SentAlready } from '@/components/requests/SentAlready';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { IconLine, Section } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/form/ChoiceFields';
import { TextField } from '@/components/ui/form/TextFields';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Empty, Loaded } from '@/components/ui/States';
import { categoryIconOf } from '@/lib/constants/category-meta';
import { accessMeta } from '@/lib/constants/request-meta';
import { useAccount } from '@/lib/hooks/use-account';
import { useCatalogue } from '@/lib/hooks/use-catalogue';
import { useCreate } from '@/lib/hooks/use-create';
import { useDraftForm } from '@/lib/hooks/use-form';
import type { Loadable } from '@/lib/hooks/use-paged';
import { usePhotoDraft } from '@/lib/hooks/use-photo-draft';
import { book } from '@/lib/hooks/use-requests';
import { useSlotChoice, type PickedSlot } from '@/lib/hooks/use-slot-choice';
import { discardDraft, useDraft, writeDraft } from '@/lib/stores/draft-store';
import { ServiceIntro } from './ServiceIntro';
import { SlotFooter } from './SlotFooter';
import { WhenSection } from './WhenSection';

/** The resident whom a staff member is booking for. */
interface OnBehalf {
  userId?: string;
  userName?: string;
}

interface Props extends OnBehalf {
  query: Loadable<Catalogue>;
  catalogue: Catalogue;
  service: CatalogueService;
}

function BookingForm({ query, catalogue, service, userId, userName }: Props): ReactNode {
  const { user } = useAccount();
  const name = `booking:${userId ?? user.id}:${service.id}`;
  const slotName = `${name}:slot`;

  const [form, draft] = useDraftForm(
    name,
    bookingInputFor(service).pick({ access: true, note: true }),
    {
      access: (!userId && catalogue.lastAccess) || 'home',
      note: '',
    },
  );
  const photos = usePhotoDraft(name, limits.bookingPhotos);
  const choice = useSlotChoice({
    service,
    picked: useDraft<PickedSlot>(slotName),
    onPick(slot) {
      writeDraft(slotName, slot);
      form.clearErrors('root');
    },
  });
  const { submit, earlierId } = useCreate(form, draft, async (values, key) => {
    const input = { serviceId: service.id, start: choice.picked!.start, note: values.note, userId };
    const booking = await photos.submit((ids) =>
      book({ ...input, access: service.asksAccess ? values.access : undefined, photos: ids }, key),
    );
    discardDraft(slotName);
    return booking;
  });

  const accessOptions = Access.options.map((value) => {
    const { label, forStaff, ...look } = accessMeta[value];
    return { value, label: userId ? forStaff : label, ...look };
  });
  const access = useWatch({ control: form.control, name: 'access' });
  const chosenAccess = accessOptions.find(({ value }) => value === access);

  return (
    <Screen
      query={query}
      footer={
        <>
          <SentAlready id={earlierId} />
          <SlotFooter
            form={form}
            choice={choice}
            visit={service}
            alongWith={service.asksAccess ? chosenAccess?.label : undefined}
            label={userId ? 'Book and Confirm' : 'Request Booking'}
            onSubmit={submit}
          />
        </>
      }
    >
      {userId && (
        <Notice
          tone="info"
          icon="person"
          message={`Booking for ${userName}. It will be confirmed at once.`}
        />
      )}
      <ServiceIntro service={service} categoryIcon={categoryIconOf(catalogue, service)} />
      <WhenSection choice={choice} />
      <BelowTheFold>
        {service.asksAccess && (
          <Section title="Access" icon="key">
            <ChoiceField
              as="cards"
              form={form}
              name="access"
              label="How do we get in?"
              options={accessOptions}
            />
          </Section>
        )}
        <Section title="Note" icon="chat">
          <TextField
            form={form}
            name="note"
            label={service.notePrompt || 'Anything we should know?'}
            optional={!service.noteRequired}
            multiline
            limit={limits.textLength}
          />
        </Section>
        <Section title={`Photos, up to ${limits.bookingPhotos}`} icon="camera">
          <PhotoWells draft={photos} />
        </Section>
        <IconLine icon="people">
          Everyone in the household can see this booking and its messages.
        </IconLine>
      </BelowTheFold>
    </Screen>
  );
}

export function BookingScreen(): ReactNode {
  const { id, userId, userName } = useLocalSearchParams<{
    id: string;
    userId?: string;
    userName?: string;
  }>();
  const query = useCatalogue();
  const service = query.data?.services.find((candidate) => candidate.id === id && candidate.active);

  if (query.data && service) {
    return (
      <BookingForm
        key={`${id}:${userId}`}
        catalogue={query.data}
        {...{ query, service, userId, userName }}
      />
    );
  }
  return (
    <Screen query={query}>
      <Loaded query={query}>
        {() => (
          <Empty
            icon="archive"
            title="No longer offered"
            message="Go back to see the other services."
          />
        )}
      </Loaded>
    </Screen>
  );
}
