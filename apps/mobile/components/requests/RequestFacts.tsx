import { issueKindLabels, liftPurposeLabels, type RequestDetail } from '@foyer/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button } from '@/components/ui/Button';
import { Card, KeyValue, Section } from '@/components/ui/Card';
import { Avatar } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { accessMeta } from '@/lib/constants/request-meta';
import { dial } from '@/lib/device/links';
import { useAccount } from '@/lib/hooks/use-account';
import { facts, unitName } from '@/lib/utils/format';

interface Particulars {
  rows: Record<string, string | false>;
  words: string;
}

function particularsOf(request: RequestDetail, forStaff: boolean): Particulars {
  switch (request.recordType) {
    case 'booking':
      return {
        rows: {
          Price: request.priceNote,
          Access: request.asksAccess && accessMeta[request.access][forStaff ? 'forStaff' : 'label'],
        },
        words: request.note,
      };
    case 'lift':
      return {
        rows: { Purpose: liftPurposeLabels[request.purpose], Slots: request.slotStarts.join(', ') },
        words: request.itemNote,
      };
    case 'issue':
      return {
        rows: {
          Type: issueKindLabels[request.kind],
          Location: request.location,
          Priority: request.priority === 'urgent' ? 'Urgent' : 'Normal',
        },
        words: request.description,
      };
  }
}

function Resident({
  request: { residentName, residentPhone, unitLabel },
}: {
  request: RequestDetail;
}): ReactNode {
  return (
    <Card className="flex-row flex-wrap items-center gap-3">
      <Avatar name={residentName} />
      <View className="min-w-24 flex-1">
        <Text variant="strong">{residentName}</Text>
        <Text variant="meta" tone="muted">
          {facts(unitName(unitLabel), !residentPhone && 'No phone number')}
        </Text>
      </View>
      {residentPhone && (
        <Button
          compact
          look="outline"
          icon="phone"
          label={residentPhone}
          spokenLabel={`Call ${residentPhone}`}
          onPress={() => void dial(residentPhone)}
        />
      )}
    </Card>
  );
}

export function RequestFacts({ request }: { request: RequestDetail }): ReactNode {
  const forStaff = useAccount().user.role === 'staff';
  const { rows, words } = particularsOf(request, forStaff);
  return (
    <>
      {forStaff && <Resident request={request} />}
      <Section title="Details" icon="info">
        <View className="gap-3">
          {!forStaff && <KeyValue label="For" value={request.residentName} />}
          {Object.entries(rows).map(([label, value]) =>
            value ? <KeyValue key={label} label={label} value={value} /> : null,
          )}
        </View>
        {words !== '' && (
          <Text selectable className="rounded-md bg-page p-3">
            {words}
          </Text>
        )}
        {request.photos.length > 0 && <PhotoStrip ids={request.photos} />}
      </Section>
    </>
  );
}
