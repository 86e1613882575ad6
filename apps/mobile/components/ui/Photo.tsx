import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoSource, type PhotoRef } from '@/lib/hooks/use-photo-source';
import { photoGround } from '@/lib/theme/tokens';
import { cx } from '@/lib/utils/cx';
import { Icon } from './Icon';

interface Props {
  photo: PhotoRef;
  /** Leave out for a picture that only decorates. */
  label?: string;
  size?: 'thumb' | 'full';
  /** Shows the whole picture, on no ground, in place of filling the box. */
  whole?: boolean;
  /** Its size and corners. */
  className: string;
}

export function Photo({ photo, label, size = 'thumb', whole, className }: Props): ReactNode {
  const source = usePhotoSource(photo, size);
  return (
    <View
      aria-hidden={!label}
      className={cx(
        'items-center justify-center overflow-hidden',
        !whole && 'bg-muted-tint',
        className,
      )}
    >
      <Icon name="image" size={20} />
      {source && (
        <Image
          source={source}
          accessibilityLabel={label ?? ''}
          contentFit={whole ? 'contain' : 'cover'}
          // Residents' photos must not outlast their session on a shared phone's disk.
          cachePolicy="memory"
          style={[
            StyleSheet.absoluteFill,
            'file' in photo && !whole && { backgroundColor: photoGround },
          ]}
        />
      )}
    </View>
  );
}
