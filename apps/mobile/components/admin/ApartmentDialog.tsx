import { ApartmentInput, type Apartment } from '@foyer/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/form/ChoiceFields';
import { TextField } from '@/components/ui/form/TextFields';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { addApartment, editApartment } from '@/lib/hooks/use-directory';
import { useSchemaForm } from '@/lib/hooks/use-form';

interface Props {
  /** Left out for a new one. */
  apartment?: Apartment;
  onClose: () => void;
}

export function ApartmentDialog({ apartment, onClose }: Props): ReactNode {
  const form = useSchemaForm(ApartmentInput, {
    unitLabel: apartment?.unitLabel ?? '',
    settlementDate: apartment?.settlementDate ?? null,
  });
  const settlementDate = useWatch({ control: form.control, name: 'settlementDate' });
  return (
    <Dialog
      title={apartment ? 'Edit apartment' : 'Add apartment'}
      confirmLabel="Save"
      form={form}
      onConfirm={(input) => (apartment ? editApartment(apartment.id, input) : addApartment(input))}
      onClose={onClose}
    >
      <TextField form={form} name="unitLabel" label="Unit" autoCorrect={false} />
      <DateField
        form={form}
        name="settlementDate"
        label="Settlement date"
        optional
        hint="Without one, residents can't report defects"
      />
      {settlementDate && (
        <Button
          look="link"
          label="Remove date"
          onPress={() => form.setValue('settlementDate', null)}
        />
      )}
    </Dialog>
  );
}
