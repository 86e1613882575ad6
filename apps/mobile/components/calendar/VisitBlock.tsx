import type { RequestSummary } from '@foyer/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { statusLook } from '@/components/requests/RequestCard';
import { Icon, tints } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { kindMeta } from '@/lib/constants/request-meta';
import { usePalette } from '@/lib/theme/use-palette';
import { cx } from '@/lib/utils/cx';
import { facts, unitName } from '@/lib/utils/format';

interface Props {
  request: RequestSummary;
  frame: ViewStyle;
  /** Room for two lines only. */
  short: boolean;
}

export function VisitBlock({ request, frame, short }: Props): ReactNode {
  const { id, title, residentName, startLocal, endLocal } = request;
  const { label, tone } = statusLook(request);
  const unit = unitName(request.unitLabel);
  const hours = `${startLocal?.time}–${endLocal?.time}`;
  const line = (words: string): ReactNode => (
    <Text variant="meta" numberOfLines={1}>
      {words}
    </Text>
  );

  return (
    <Tap
      aria-label={facts(title, hours, unit, residentName, label)}
      onPress={() => router.push(`/request/${id}`)}
      style={{ ...frame, borderLeftColor: usePalette()[tone] }}
      className={cx('absolute overflow-hidden rounded-sm border-l-[3px] px-2 py-1.5', tints[tone])}
    >
      <Text variant="label" numberOfLines={short ? 1 : 2}>
        {title}
      </Text>
      {short ? (
        line(facts(unit, hours, label))
      ) : (
        <>
          {line(hours)}
          {line(facts(unit, residentName))}
          <View className="flex-row items-center gap-1">
            <Icon name={kindMeta[request.recordType].icon} size={12} tone={tone} weight="fill" />
            <Text variant="tag" tone={tone} numberOfLines={1}>
              {label}
            </Text>
          </View>
        </>
      )}
    </Tap>
  );
}
