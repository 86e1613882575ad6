import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SheetOption } from '@/lib/stores/overlay-store';
import { cx } from '@/lib/utils/cx';
import { IconButton } from '../Button';
import { selectable } from '../Chips';
import { Entrance } from '../Entrance';
import { Icon, IconChip } from '../Icon';
import { Tap } from '../Tap';
import { Heading, Text } from '../Text';
import { Overlay } from './Overlay';

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** A search box, which stays above what scrolls and holds the sheet at its full height. */
  search?: ReactNode;
}

export function Sheet({ title, onClose, search, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} place="flex-end" onClose={onClose}>
      <Entrance
        style={{ width: '100%', maxWidth: 520, maxHeight: '85%', flexGrow: search ? 1 : 0 }}
      >
        <View className="shrink grow gap-3 rounded-t-2xl border border-b-0 border-hairline bg-page pt-4">
          <View className="flex-row items-center gap-3 px-4">
            <Heading variant="heading" className="flex-1">
              {title}
            </Heading>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {search && <View className="px-4">{search}</View>}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: 10, paddingHorizontal: 16, paddingBottom: bottom + 20 }}
          >
            {children}
          </ScrollView>
        </View>
      </Entrance>
    </Overlay>
  );
}

export function SheetChoice(option: SheetOption): ReactNode {
  const { label, description, icon, selected = false, destructive, onPress } = option;
  return (
    <Tap
      onPress={onPress}
      className={cx(
        'flex-row items-center gap-3 rounded-xl border px-4 py-3.5',
        destructive ? 'border-bad bg-bad-tint' : selectable(selected),
      )}
    >
      {icon && <IconChip icon={icon} tone={destructive ? 'bad' : 'brand'} />}
      <View className="flex-1">
        <Text variant="figure" tone={destructive ? 'bad' : 'ink'}>
          {label}
        </Text>
        {description ? (
          <Text variant="meta" tone={destructive || selected ? 'ink' : 'muted'}>
            {description}
          </Text>
        ) : null}
      </View>
      {selected && <Icon name="check" size={20} tone="brand" weight="bold" />}
    </Tap>
  );
}
