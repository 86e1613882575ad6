import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  title: string;
  /** "day", "week" or "month", to name the arrows. */
  unit: string;
  onStep: (direction: -1 | 1) => void;
  canGoBack?: boolean;
  canGoOn?: boolean;
  /** Makes the title a button that opens something, such as a calendar. */
  opener?: { label: string; open: boolean; onPress: () => void };
  badge?: ReactNode;
}

export function PeriodStepper(props: Props): ReactNode {
  const { title, unit, onStep, canGoBack = true, canGoOn = true, opener, badge } = props;
  const Middle = opener ? Tap : View;
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        look="neutral"
        icon="left"
        label={`Previous ${unit}`}
        disabled={!canGoBack}
        onPress={() => onStep(-1)}
      />
      <Middle
        aria-label={opener && `${title}, ${opener.label}`}
        aria-expanded={opener?.open}
        onPress={opener?.onPress}
        className="flex-1 flex-row items-center justify-center gap-1.5"
      >
        <Text variant="strong" className="shrink text-center">
          {title}
        </Text>
        {badge}
        {opener && <Icon name={opener.open ? 'up' : 'down'} size={14} weight="bold" />}
      </Middle>
      <IconButton
        look="neutral"
        icon="right"
        label={`Next ${unit}`}
        disabled={!canGoOn}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
