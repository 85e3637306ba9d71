import { Sheet } from '@tuckloft/app/src/kit/Sheet';
import { Text } from '@tuckloft/app/src/kit/Text';
import { Touchable } from '@tuckloft/app/src/kit/Touchable';
import { radii } from '@tuckloft/app/src/theme/metrics';
import { useColors } from '@tuckloft/app/src/theme/use-colors';
import type { MemoryGallery } from '@tuckloft/dev/stand-ins/memory-gallery';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { DevSwitches } from '../dev-switches';
import { GalleryControls } from '../photos/GalleryControls';
import { CodesGroup } from './CodesGroup';
import { SwitchGroups } from './SwitchGroups';

const HANDLE_WIDTH = 48;

interface DevPanelProps {
  switches: DevSwitches;
  gallery: MemoryGallery;
}

/** A small handle at the top edge, where no screen has a control, and the panel that it opens. */
export function DevPanel({ switches, gallery }: DevPanelProps) {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        id="dev-handle"
        aria-label="Dev panel"
        feedback="fade"
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: colors.tile }]}
      >
        <Text variant="captionStrong" color="muted" style={styles.label}>
          Dev
        </Text>
      </Touchable>
      <Sheet title="Dev panel" isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <CodesGroup onSignedIn={() => setIsOpen(false)} />
        <SwitchGroups switches={switches} />
        <GalleryControls gallery={gallery} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 10, lineHeight: 14 },
  handle: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    alignItems: 'center',
    width: HANDLE_WIDTH,
    borderBottomLeftRadius: radii.thumbnail,
    borderBottomRightRadius: radii.thumbnail,
  },
});
