import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/lib/theme/icons';
import type { Tone } from '@/lib/theme/tokens';
import { cx } from '@/lib/utils/cx';
import { Icon, tints } from './Icon';
import { Text } from './Text';

interface NoticeProps extends PropsWithChildren {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted box with something to know. Its children are what can be done about it. */
export function Notice({ message, title, tone = 'muted', icon, children }: NoticeProps): ReactNode {
  const warns = tone === 'bad' || tone === 'attention';
  return (
    <View role={warns ? 'alert' : undefined} className={cx('gap-2.5 rounded-md p-3', tints[tone])}>
      <View className="flex-row gap-2">
        <Icon name={icon ?? (warns ? 'alert' : 'info')} size={18} tone={tone} weight="fill" />
        <View className="flex-1 gap-0.5">
          {title && (
            <Text variant="label" tone={tone === 'muted' ? 'ink' : tone}>
              {title}
            </Text>
          )}
          <Text variant="small">{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}
