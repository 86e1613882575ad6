import { AnnouncementInput, limits } from '@foyer/domain';
import type { ReactNode } from 'react';
import { PhotoWells } from '@/components/photos/PhotoWells';
import { Section } from '@/components/ui/Card';
import { SwitchField } from '@/components/ui/form/ChoiceFields';
import { Submit } from '@/components/ui/form/Submit';
import { TextField } from '@/components/ui/form/TextFields';
import { Screen } from '@/components/ui/Screen';
import { publishAnnouncement } from '@/lib/hooks/use-announcements';
import { submittingDraft, useDraftForm } from '@/lib/hooks/use-form';
import { usePhotoDraft } from '@/lib/hooks/use-photo-draft';
import { useLeave } from '@/lib/hooks/use-leave';
import { showSuccess } from '@/lib/stores/overlay-store';

export function AnnouncementEditor(): ReactNode {
  const [form, draft] = useDraftForm('announcement', AnnouncementInput, {
    title: '',
    body: '',
    pinned: false,
  });
  const image = usePhotoDraft('announcement', 1);
  const leave = useLeave();
  const submit = submittingDraft(
    form,
    draft,
    (input, key) => image.submit(([photoId]) => publishAnnouncement({ ...input, photoId }, key)),
    () => {
      showSuccess('Announcement published');
      leave();
    },
  );

  return (
    <Screen
      title="New announcement"
      subtitle="Publishing notifies every resident"
      footer={<Submit form={form} label="Publish" onPress={submit} />}
    >
      <Section title="What to say" icon="megaphone">
        <TextField form={form} name="title" label="Title" />
        <TextField
          form={form}
          name="body"
          label="Message"
          multiline
          limit={limits.descriptionLength}
        />
        <SwitchField form={form} name="pinned" label="Pin" hint="Keeps it first on Home" />
      </Section>
      <Section title="Image (optional)" icon="image">
        <PhotoWells draft={image} />
      </Section>
    </Screen>
  );
}
