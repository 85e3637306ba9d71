import { isWithinPath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import type { ScreenParams, ScreenProps } from '../../navigation/screen-params';
import { useSelectedSpace } from '../spaces/use-selected-space';
import { showFolderScreen } from './browser/show-folder-screen';

/** Returns a function that selects a space and shows one of its folders. */
export function useFolderNavigation({ navigation, route }: ScreenProps<'Files'>) {
  const { selectSpace } = useSelectedSpace('files');

  return (spaceId: string, path: string) => {
    // The root screen has no params, and shows the selected space.
    const params = path === ROOT_PATH ? undefined : { spaceId, folder: path };
    selectSpace(spaceId);
    showFolderScreen<ScreenParams['Files']>(navigation, {
      name: route.name,
      params,
      isDescendant: path !== ROOT_PATH && isWithinPath(path, route.params?.folder ?? ROOT_PATH),
      matchesParams: (candidate) =>
        candidate?.spaceId === params?.spaceId && candidate?.folder === params?.folder,
    });
  };
}
