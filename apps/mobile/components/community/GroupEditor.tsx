import { GroupInput, limits, type Group } from '@foyer/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Card';
import { Submit } from '@/components/ui/form/Submit';
import { TextField } from '@/components/ui/form/TextFields';
import { AwaitingScreen, Screen } from '@/components/ui/Screen';
import { saveGroup, useGroup, useMembers } from '@/lib/hooks/use-community';
import { submittingDraft, useDraftForm } from '@/lib/hooks/use-form';
import { useLeave } from '@/lib/hooks/use-leave';
import { Roster } from './Roster';

const Members = ({ id }: { id: string }): ReactNode => (
  <Roster title="Members" people={useMembers(id)} />
);

function GroupForm({ group }: { group?: Group }): ReactNode {
  const [form, draft] = useDraftForm(`group:${group?.id ?? 'new'}`, GroupInput, {
    name: group?.name ?? '',
    description: group?.description ?? '',
  });
  const leave = useLeave();
  const submit = submittingDraft(
    form,
    draft,
    (input, key) => saveGroup(group?.id, input, key),
    () => leave(),
  );

  return (
    <Screen
      title={group ? 'Edit group' : 'New group'}
      footer={<Submit form={form} label={group ? 'Save' : 'Create Group'} onPress={submit} />}
    >
      <Section title="Details" icon="people">
        <TextField form={form} name="name" label="Name" />
        <TextField
          form={form}
          name="description"
          label="Description"
          optional
          multiline
          limit={limits.descriptionLength}
        />
      </Section>
      {group && <Members id={group.id} />}
    </Screen>
  );
}

function SavedGroup({ id }: { id: string }): ReactNode {
  const query = useGroup(id);
  if (query.data) return <GroupForm group={query.data} />;
  return <AwaitingScreen query={query} />;
}

export function GroupEditor(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <SavedGroup id={id} /> : <GroupForm />;
}
