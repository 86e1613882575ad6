import { categoryIcons, CategoryInput, type Category } from '@foyer/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { asRadio } from '@/components/ui/Chips';
import { Field } from '@/components/ui/form/Field';
import { TextField } from '@/components/ui/form/TextFields';
import { IconChip } from '@/components/ui/Icon';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { Tap } from '@/components/ui/Tap';
import { categoryIconMeta, categoryLook } from '@/lib/constants/category-meta';
import { saveCategory } from '@/lib/hooks/use-catalogue-editing';
import { useSchemaForm } from '@/lib/hooks/use-form';
import { cx } from '@/lib/utils/cx';

interface Props {
  /** Left out for a new one. */
  category?: Category;
  onClose: () => void;
}

export function CategoryDialog({ category, onClose }: Props): ReactNode {
  const form = useSchemaForm(CategoryInput, {
    name: category?.name ?? '',
    icon: categoryLook(category?.icon).icon,
  });
  const { field } = useController({ control: form.control, name: 'icon' });
  return (
    <Dialog
      title={category ? 'Edit category' : 'New category'}
      confirmLabel={category ? 'Save' : 'Add Category'}
      form={form}
      onConfirm={(input) => saveCategory(category?.id, input)}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="Home cleaning"
        autoFocus={!category}
      />
      <Field label="Icon">
        <View role="radiogroup" aria-label="Icon" className="flex-row flex-wrap gap-1">
          {categoryIcons.map((icon) => (
            <Tap
              key={icon}
              {...asRadio(icon === field.value, () => field.onChange(icon))}
              aria-label={categoryIconMeta[icon].label}
              className={cx(
                'rounded-lg border-2 p-[3px]',
                icon === field.value ? 'border-brand' : 'border-transparent',
              )}
            >
              <IconChip {...categoryLook(icon)} />
            </Tap>
          ))}
        </View>
      </Field>
    </Dialog>
  );
}
