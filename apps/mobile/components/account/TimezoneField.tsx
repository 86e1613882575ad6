import { foldForSearch, type SetupInput } from '@foyer/domain';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Opener } from '@/components/ui/form/ChoiceFields';
import { Field } from '@/components/ui/form/Field';
import { Sheet, SheetChoice } from '@/components/ui/overlay/Sheet';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import type { Form } from '@/lib/hooks/use-form';

const label = 'Time zone';
const shownAtOnce = 40;
const spelled = (zone: string): string => zone.replaceAll('_', ' ');

export function TimezoneField({
  form,
  zones,
}: {
  form: Form<SetupInput>;
  zones: string[];
}): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'timezone' });
  const [search, setSearch] = useState<string | null>(null);
  const wanted = foldForSearch(spelled(search ?? '')).trim();
  const matches = zones.filter((zone) => foldForSearch(spelled(zone)).includes(wanted));
  const close = (): void => setSearch(null);

  return (
    <Field
      label={label}
      hint="Every booking is shown in this zone. It can't be changed later."
      error={fieldState.error?.message}
    >
      <Opener label={label} value={spelled(field.value)} onPress={() => setSearch('')} />
      {search !== null && (
        <Sheet
          title={label}
          onClose={close}
          search={<SearchBox label="Search by city" value={search} onChange={setSearch} />}
        >
          {matches.slice(0, shownAtOnce).map((zone) => (
            <SheetChoice
              key={zone}
              label={spelled(zone)}
              selected={zone === field.value}
              onPress={() => {
                field.onChange(zone);
                close();
              }}
            />
          ))}
          <Text variant="small" tone="muted" className="text-center">
            Not here? Search for the largest city in your zone.
          </Text>
        </Sheet>
      )}
    </Field>
  );
}
