import type { CatalogueService, Category } from '@foyer/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { nextFreeLine } from '@/components/catalogue/ServiceCard';
import { Button, IconButton } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconChip } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Heading, Text } from '@/components/ui/Text';
import { categoryLook } from '@/lib/constants/category-meta';
import { orderCategories, removeCategory } from '@/lib/hooks/use-catalogue-editing';
import { useToday } from '@/lib/hooks/use-clock';
import { askToConfirm, showOptions, type SheetOption } from '@/lib/stores/overlay-store';
import { counted, facts, formatDuration } from '@/lib/utils/format';

interface Props {
  category: Category;
  /** Every category's id, in order. */
  order: string[];
  /** Its own, archived ones included. */
  services: CatalogueService[];
  onEdit: () => void;
}

function optionsFor({ category: { id, name }, order, services, onEdit }: Props): SheetOption[] {
  const place = order.indexOf(id);
  const moveTo = (target: number) => (): Promise<void> => {
    const others = order.filter((other) => other !== id);
    return orderCategories([...others.slice(0, target), id, ...others.slice(target)]);
  };
  const confirmRemoval = (): void =>
    askToConfirm({
      title: `Delete ${name}?`,
      message: 'It has no services, so nothing else changes.',
      confirmLabel: 'Delete Category',
      destructive: true,
      onConfirm: () => removeCategory(id),
    });

  const options: (SheetOption | false)[] = [
    { label: 'Edit name and icon', icon: 'edit', onPress: onEdit },
    place > 1 && { label: 'Move to the top', icon: 'pin', onPress: moveTo(0) },
    place > 0 && { label: 'Move up', icon: 'up', onPress: moveTo(place - 1) },
    place < order.length - 1 && { label: 'Move down', icon: 'down', onPress: moveTo(place + 1) },
    services.length === 0 && {
      label: 'Delete',
      icon: 'trash',
      destructive: true,
      onPress: confirmRemoval,
    },
  ];
  return options.filter((option) => option !== false);
}

export function CategoryGroup(props: Props): ReactNode {
  const { id, name, icon } = props.category;
  const today = useToday();
  const offered = props.services.filter(({ active }) => active);
  return (
    <RowGroup>
      <View className="flex-row items-center gap-3 py-3 pl-3.5 pr-1">
        <IconChip {...categoryLook(icon)} />
        <View className="flex-1">
          <Heading variant="figure">{name}</Heading>
          <Text variant="meta" tone="muted">
            {offered.length > 0
              ? counted(offered.length, 'service')
              : 'Hidden from residents until it has a service'}
          </Text>
        </View>
        <IconButton
          look="bare"
          icon="more"
          label={`Options for ${name}`}
          onPress={() => showOptions({ title: name, options: optionsFor(props) })}
        />
      </View>
      {offered.map((service) => (
        <Row
          key={service.id}
          label={service.name}
          description={facts(
            formatDuration(service.durationMin),
            service.priceNote,
            nextFreeLine(service, today),
          )}
          onPress={() => router.push(`/staff/edit-service?id=${service.id}`)}
        />
      ))}
      <Button
        look="link"
        icon="plus"
        label="Add Service"
        spokenLabel={`Add Service to ${name}`}
        onPress={() => router.push(`/staff/edit-service?categoryId=${id}`)}
      />
    </RowGroup>
  );
}
