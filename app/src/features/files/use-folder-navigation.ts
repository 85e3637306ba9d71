import { isWithinPath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import type { ScreenProps } from '../../navigation/screen-params';
import { useSelectedSpace } from '../spaces/use-selected-space';

/** Returns a function that shows a folder: subfolders are pushed, and ancestors are returned to. */
export function useFolderNavigation({ navigation, route }: ScreenProps<'Files'>) {
  const { selectSpace } = useSelectedSpace('files');

  return (spaceId: string, path: string) => {
    // The root screen has no params, and shows the selected space.
    const params = path === ROOT_PATH ? undefined : { spaceId, folder: path };
    const { routes, index } = navigation.getState();
    const existingIndex = routes.findIndex(
      (candidate) =>
        candidate.params?.spaceId === params?.spaceId &&
        candidate.params?.folder === params?.folder,
    );
    selectSpace(spaceId);
    if (existingIndex === index) return;
    if (existingIndex >= 0) navigation.pop(index - existingIndex);
    else if (params && isWithinPath(path, route.params?.folder ?? ROOT_PATH))
      navigation.push('Files', params);
    else navigation.replace('Files', params);
  };
}
