import { BuildingSettings } from '@foyer/domain';
import type { ReactNode } from 'react';
import { Grid, Section } from '@/components/ui/Card';
import { Submit } from '@/components/ui/form/Submit';
import { NumberField, TextField, TimeField } from '@/components/ui/form/TextFields';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/lib/hooks/use-account';
import { editBuilding } from '@/lib/hooks/use-directory';
import { submitting, useSchemaForm } from '@/lib/hooks/use-form';
import { useLeave } from '@/lib/hooks/use-leave';
import { showSuccess } from '@/lib/stores/overlay-store';

export function BuildingScreen(): ReactNode {
  const { building } = useAccount();
  const form = useSchemaForm(BuildingSettings, building);
  const leave = useLeave();
  const submit = submitting(form, async (settings) => {
    await editBuilding(settings);
    showSuccess('Building saved');
    leave();
  });

  return (
    <Screen
      title="Building"
      subtitle="Changes never move a booking that is already made"
      footer={<Submit form={form} label="Save" onPress={submit} />}
    >
      <Section title="Details" icon="building">
        <TextField form={form} name="name" label="Name" hint={`Time zone: ${building.timezone}`} />
      </Section>
      <Section title="Lift" icon="lift">
        <Grid columns={2}>
          <TimeField form={form} name="liftOpen" label="Opens" />
          <TimeField form={form} name="liftClose" label="Closes" />
        </Grid>
        <NumberField form={form} name="liftSlotMinutes" label="Slot length" unit="minutes" />
        <NumberField form={form} name="maxLiftSlots" label="Most slots in one reservation" />
      </Section>
      <Section title="Cancelling" icon="clock">
        <NumberField
          form={form}
          name="cancelCutoffHours"
          label="Cancel cutoff"
          unit="hours before"
          hint="After this, residents ask the concierge to cancel or move"
        />
      </Section>
    </Screen>
  );
}
