import { limits, type Category } from '@foyer/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { PhotoWells } from '@/components/photos/PhotoWells';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { ChoiceField, SwitchField } from '@/components/ui/form/ChoiceFields';
import { Field } from '@/components/ui/form/Field';
import { TextField } from '@/components/ui/form/TextFields';
import { Photo } from '@/components/ui/Photo';
import { categoryLook } from '@/lib/constants/category-meta';
import type { PhotoDraft } from '@/lib/hooks/use-photo-draft';
import type { ServiceFormProps } from './service-form';

interface CoverProps extends ServiceFormProps {
  newCover: PhotoDraft;
}

function CoverField({ form, newCover }: CoverProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'coverPhotoId' });
  return (
    <Field label="Cover photo" optional error={fieldState.error?.message}>
      {field.value ? (
        <>
          <Photo
            photo={{ id: field.value }}
            size="full"
            label="Cover photo"
            className="aspect-[5/2] rounded-md"
          />
          <Button
            compact
            look="outline"
            label="Remove Cover"
            onPress={() => field.onChange(null)}
          />
        </>
      ) : (
        <PhotoWells draft={newCover} />
      )}
    </Field>
  );
}

export function DetailsSection({
  form,
  newCover,
  categories,
}: CoverProps & { categories: Category[] }): ReactNode {
  return (
    <Section title="Details" icon="bell">
      <TextField form={form} name="name" label="Name" placeholder="Standard clean" />
      <ChoiceField
        as="sheet"
        form={form}
        name="categoryId"
        label="Category"
        options={categories.map(({ id, name, icon }) => ({
          value: id,
          label: name,
          icon: categoryLook(icon).icon,
        }))}
      />
      <TextField
        form={form}
        name="summary"
        label="Summary"
        optional
        hint="One line for the card"
        limit={limits.summaryLength}
      />
      <TextField
        form={form}
        name="description"
        label="Description"
        optional
        multiline
        hint="What is included, and how to prepare"
        limit={limits.descriptionLength}
      />
      <TextField
        form={form}
        name="priceNote"
        label="Price note"
        optional
        placeholder="From $95"
        hint="For information. The app takes no payments"
      />
      <CoverField form={form} newCover={newCover} />
    </Section>
  );
}

export function QuestionsSection({ form }: ServiceFormProps): ReactNode {
  return (
    <Section title="What to ask the resident" icon="chat">
      <TextField
        form={form}
        name="notePrompt"
        label="Question for the note"
        optional
        placeholder="Bay number and plate"
      />
      <SwitchField
        form={form}
        name="noteRequired"
        label="An answer is required"
        hint="When you can't do the job without it"
      />
      <SwitchField
        form={form}
        name="asksAccess"
        label="Ask how we get in"
        hint="Turn off when nobody enters the apartment"
      />
    </Section>
  );
}
