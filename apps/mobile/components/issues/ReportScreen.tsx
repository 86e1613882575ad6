import { IssueInput, issueKindLabels, limits, type IssueKind, type Priority } from '@foyer/domain';
import { useEffect, type ReactNode } from 'react';
import { PhotoWells } from '@/components/photos/PhotoWells';
import { SentAlready } from '@/components/requests/SentAlready';
import { IconLine, Section } from '@/components/ui/Card';
import type { Option } from '@/components/ui/Chips';
import { ChoiceField } from '@/components/ui/form/ChoiceFields';
import { Submit } from '@/components/ui/form/Submit';
import { TextField } from '@/components/ui/form/TextFields';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/lib/hooks/use-account';
import { useCreate } from '@/lib/hooks/use-create';
import { useDraftForm } from '@/lib/hooks/use-form';
import { usePhotoDraft } from '@/lib/hooks/use-photo-draft';
import { reportIssue } from '@/lib/hooks/use-requests';

const maintenance: Option<IssueKind> = {
  value: 'maintenance',
  label: issueKindLabels.maintenance,
  description: 'Something is worn or has stopped working.',
  icon: 'wrench',
};
const defect: Option<IssueKind> = {
  value: 'defect',
  label: issueKindLabels.defect,
  description: 'A fault in how the apartment was built.',
  icon: 'building',
};

const locations = [
  'Kitchen',
  'Bathroom',
  'Bedroom',
  'Living room',
  'Laundry',
  'Balcony',
  'Entry',
  'Other',
].map((label) => ({ value: label, label }));

const priorities: Option<Priority>[] = [
  { value: 'normal', label: 'Normal' },
  { value: 'urgent', label: 'Urgent' },
];

const Report = IssueInput.omit({ photos: true });

export function ReportScreen(): ReactNode {
  const settled = useAccount().user.settlementDate !== null;
  const [form, draft] = useDraftForm('issue', Report, {
    kind: 'maintenance',
    location: '',
    description: '',
    priority: 'normal',
  });
  const photos = usePhotoDraft('issue', limits.issuePhotos);
  const { submit, earlierId } = useCreate(form, draft, (report, key) =>
    photos.submit((ids) => reportIssue({ ...report, photos: ids }, key)),
  );

  // A draft can outlive the settlement date that allowed it to be a defect.
  useEffect(() => {
    if (!settled && form.getValues('kind') === 'defect') form.setValue('kind', 'maintenance');
  }, [form, settled]);

  return (
    <Screen
      title="Report issue"
      subtitle="Tell the concierge what needs fixing"
      footer={
        <>
          <SentAlready id={earlierId} />
          <Submit form={form} label="Send Report" onPress={submit} />
        </>
      }
    >
      <Section title="The problem" icon="wrench">
        <ChoiceField
          as="cards"
          form={form}
          name="kind"
          label="Type"
          options={settled ? [maintenance, defect] : [maintenance]}
          hint={
            settled ? undefined : 'Defects can be reported once your settlement date is recorded'
          }
        />
        <ChoiceField form={form} name="location" label="Location" options={locations} />
        <TextField
          form={form}
          name="description"
          label="Description"
          multiline
          limit={limits.descriptionLength}
        />
        <ChoiceField
          form={form}
          name="priority"
          label="Priority"
          options={priorities}
          hint="Urgent is for damage or danger, such as a leak"
        />
      </Section>
      <Section title={`Photos, up to ${limits.issuePhotos}`} icon="camera">
        <PhotoWells draft={photos} />
      </Section>
      <IconLine icon="people">
        Everyone in the household can see this report and its messages.
      </IconLine>
    </Screen>
  );
}
