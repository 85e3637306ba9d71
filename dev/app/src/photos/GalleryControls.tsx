import { FormGroup } from '@tuckloft/app/src/kit/FormGroup';
import { FormRow } from '@tuckloft/app/src/kit/FormRow';
import { SegmentedControl } from '@tuckloft/app/src/kit/SegmentedControl';
import { spacing } from '@tuckloft/app/src/theme/metrics';
import { formatCount } from '@tuckloft/core/format/format-count';
import type { MemoryGallery, MemoryPart } from '@tuckloft/dev/stand-ins/memory-gallery';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

const PERMISSIONS = [
  { value: 'granted', label: 'Allowed' },
  { value: 'limited', label: 'Limited' },
  { value: 'denied', label: 'Denied' },
  { value: 'undetermined', label: 'Ask' },
] as const;

export function GalleryControls({ gallery }: { gallery: MemoryGallery }) {
  const subscribe = (listener: () => void) => gallery.subscribe(listener);
  const permission = useSyncExternalStore(subscribe, () => gallery.permission);
  const assetCount = useSyncExternalStore(subscribe, () => gallery.assets.size);
  return (
    <FormGroup
      title="Gallery"
      note={`${formatCount(assetCount, 'item')} loaded. Limited access shares only the photos taken here.`}
    >
      <View style={{ padding: spacing.sm }}>
        <SegmentedControl
          label="Photo access"
          options={PERMISSIONS}
          value={permission}
          onChange={(value) => gallery.setPermission(value)}
        />
      </View>
      <FormRow label="Take a photo" tone="accent" onPress={() => void takePhoto(gallery)} />
      <FormRow
        label="Add an unreadable photo"
        tone="accent"
        onPress={() => void takePhoto(gallery, 'fail')}
      />
    </FormGroup>
  );
}

async function takePhoto(
  gallery: MemoryGallery,
  readFault?: MemoryPart['readFault'],
): Promise<void> {
  const createdAtMs = Date.now();
  const canvas = new OffscreenCanvas(1600, 1200);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  const gradient = context.createLinearGradient(0, 0, 0, canvas.height);
  gradient.addColorStop(0, `hsl(${createdAtMs % 360} 60% 40%)`);
  gradient.addColorStop(1, `hsl(${(createdAtMs + 60) % 360} 80% 75%)`);
  context.fillStyle = gradient;
  context.fillRect(0, 0, canvas.width, canvas.height);
  Object.assign(context, { fillStyle: 'white', font: '160px sans-serif', textAlign: 'center' });
  context.fillText(new Date(createdAtMs).toLocaleTimeString(), canvas.width / 2, canvas.height / 2);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
  const bytes = new Uint8Array(await jpeg.arrayBuffer());
  gallery.addAsset({
    id: crypto.randomUUID(),
    name: `IMG_${createdAtMs % 10_000}.jpg`,
    bytes,
    createdAtMs,
    readFault,
    isShared: true,
  });
}
