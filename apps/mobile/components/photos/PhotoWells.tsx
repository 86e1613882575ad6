import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { openSystemSettings } from '@/lib/device/links';
import { useUploadProgress, type DraftPhoto, type PhotoDraft } from '@/lib/hooks/use-photo-draft';
import { showOptions } from '@/lib/stores/overlay-store';
import { Thumbnail } from './PhotoStrip';

const well =
  'aspect-square items-center justify-center gap-1 rounded-md border-thick border-dashed border-outline';

function FilledWell({
  draft,
  photo,
  index,
}: {
  draft: PhotoDraft;
  photo: DraftPhoto;
  index: number;
}): ReactNode {
  const progress = useUploadProgress(photo.file);
  const name = `photo ${index + 1}`;
  return (
    <View className="gap-1.5">
      <Thumbnail photos={draft.photos} index={index} />
      <Tap
        aria-label={`Remove ${name}`}
        disabled={draft.sending}
        onPress={() => draft.remove(photo.file)}
        className="absolute right-0 top-0 w-11 items-end p-1"
      >
        <View className="rounded-full border border-hairline bg-card p-1.5">
          <Icon name="close" size={12} tone="ink" weight="bold" />
        </View>
      </Tap>
      {progress !== undefined && (
        <View
          role="progressbar"
          aria-label={`Uploading ${name}`}
          aria-valuenow={Math.round(progress * 100)}
          className="h-1.5 overflow-hidden rounded-full bg-hairline"
        >
          <View
            className="h-full bg-brand-fill"
            style={{ width: `${Math.max(8, progress * 100)}%` }}
          />
        </View>
      )}
      {progress === undefined && photo.id === null && (
        <Button
          compact
          look="danger"
          label="Retry"
          spokenLabel={`Retry uploading ${name}`}
          onPress={() => draft.retry(photo.file)}
        />
      )}
    </View>
  );
}

/** A form's photos: what is attached, and a dashed well for each place left. */
export function PhotoWells({ draft }: { draft: PhotoDraft }): ReactNode {
  const { photos, max, preparing, denied, problem, add } = draft;
  const chooseSource = (): void =>
    showOptions({
      title: 'Add a photo',
      options: [
        { label: 'Take a photo', icon: 'camera', onPress: () => add('camera') },
        { label: 'Choose from library', icon: 'image', onPress: () => add('library') },
      ],
    });

  return (
    <View className="gap-3">
      <Grid columns={3} gap={8}>
        {photos.map((photo, index) => (
          <FilledWell key={photo.file} draft={draft} photo={photo} index={index} />
        ))}
        {Array.from({ length: max - photos.length }, (_, place) =>
          place < preparing ? (
            <View key={place} className={well}>
              <ActivityIndicator aria-label="Preparing photo" />
            </View>
          ) : (
            <Tap
              key={place}
              aria-label={`Add photo ${photos.length + place + 1}`}
              disabled={preparing > 0 || draft.sending}
              onPress={chooseSource}
              className={well}
            >
              <Icon name={place === 0 ? 'camera' : 'plus'} size={20} />
              {place === 0 && (
                <Text variant="meta" tone="muted">
                  Add photo
                </Text>
              )}
            </Tap>
          ),
        )}
      </Grid>
      {problem && <Notice tone="bad" message={problem} />}
      {denied && (
        <Notice
          tone="attention"
          message={`Foyer isn't allowed to use your ${denied === 'camera' ? 'camera' : 'photo library'}. Allow it in Settings, or carry on without photos.`}
        >
          <Button compact look="outline" label="Open Settings" onPress={openSystemSettings} />
        </Notice>
      )}
    </View>
  );
}
