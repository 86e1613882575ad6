import { useState, type ReactNode } from 'react';
import { Grid } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Tap } from '@/components/ui/Tap';
import type { PhotoRef } from '@/lib/hooks/use-photo-source';
import { PhotoViewer } from './PhotoViewer';

/** One of several photos, which opens them all full screen. */
export function Thumbnail({ photos, index }: { photos: PhotoRef[]; index: number }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap aria-label={`Open photo ${index + 1}`} onPress={() => setOpen(true)}>
        <Photo photo={photos[index]!} className="aspect-square rounded-md border border-hairline" />
      </Tap>
      {open && <PhotoViewer photos={photos} first={index} onClose={() => setOpen(false)} />}
    </>
  );
}

export function PhotoStrip({ ids }: { ids: string[] }): ReactNode {
  const photos = ids.map((id) => ({ id }));
  return (
    <Grid columns={3} gap={8}>
      {ids.map((id, index) => (
        <Thumbnail key={id} photos={photos} index={index} />
      ))}
    </Grid>
  );
}
