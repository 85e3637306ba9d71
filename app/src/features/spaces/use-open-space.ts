import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useSelectedSpace } from './use-selected-space';

/** Returns functions that show the top of a space in the Files or Photos tab. */
export function useOpenSpace() {
  const { openScreen } = useAppNavigation();
  const files = useSelectedSpace('files');
  const photos = useSelectedSpace('photos');
  return {
    openFiles(spaceId: string) {
      files.selectSpace(spaceId);
      openScreen('Files');
    },
    openTimeline(spaceId: string) {
      photos.selectSpace(spaceId);
      openScreen('Timeline');
    },
  };
}
