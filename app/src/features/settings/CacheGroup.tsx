import { formatBytes } from '@tuckloft/core/format/format-bytes';
import type { GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { getPressAnchor, useMenu } from '../../kit/menu/use-menu';
import { useToast } from '../../kit/toast/use-toast';
import { usePhotos } from '../photos/use-photos';

const CACHE_LIMITS_BYTES = [100e6, 500e6, 2e9, 10e9];

export function CacheGroup() {
  const { previews } = usePhotos();
  const { usedBytes, limitBytes } = useStore(previews.store);
  const { openMenu } = useMenu();
  const { showToast, showError } = useToast();

  function openLimitMenu(event: GestureResponderEvent) {
    openMenu({
      title: 'Cache size',
      anchor: getPressAnchor(event),
      items: CACHE_LIMITS_BYTES.map((byteCount) => ({
        label: formatBytes(byteCount),
        isChecked: byteCount === limitBytes,
        onPress: () => void previews.setLimit(byteCount).catch(showError),
      })),
    });
  }

  return (
    <FormGroup
      title="Storage on this device"
      note="Cached thumbnails and previews also show offline."
    >
      <FormRow
        icon="photos"
        label="Cache size"
        value={`${formatBytes(usedBytes)} of ${formatBytes(limitBytes)}`}
        onPress={openLimitMenu}
      />
      <FormRow
        icon="freeSpace"
        tone="accent"
        label="Clear cache"
        onPress={() => void previews.clear().then(() => showToast('Cache cleared'), showError)}
      />
    </FormGroup>
  );
}
