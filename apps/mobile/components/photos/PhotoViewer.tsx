import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/overlay/Overlay';
import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { Photo } from '@/components/ui/Photo';
import type { PhotoRef } from '@/lib/hooks/use-photo-source';
import { SchemeContext } from '@/lib/theme/use-palette';

interface Props {
  photos: PhotoRef[];
  first: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, first, onClose }: Props): ReactNode {
  const [index, setIndex] = useState(first);
  const { top, bottom } = useSafeAreaInsets();
  const photo = photos[index];
  const title = `Photo ${index + 1} of ${photos.length}`;

  return (
    <SchemeContext value="dark">
      <Overlay label="Photos" place="center" onClose={onClose} lightDismiss={false}>
        <View
          className="w-full flex-1 gap-3 bg-page"
          style={{ paddingTop: top + 12, paddingBottom: bottom + 16 }}
        >
          <View className="items-end px-4">
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {photo && (
            <Photo key={index} whole photo={photo} size="full" label={title} className="flex-1" />
          )}
          {photos.length > 1 && (
            <View className="w-full max-w-column self-center px-4">
              <PeriodStepper
                title={title}
                unit="photo"
                canGoBack={index > 0}
                canGoOn={index < photos.length - 1}
                onStep={(by) => setIndex(index + by)}
              />
            </View>
          )}
        </View>
      </Overlay>
    </SchemeContext>
  );
}
