import type { SpaceLocation } from '@tuckloft/core/client/node-directory';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../../account/use-account';
import { usePreferencesStore } from '../../account/use-preferences';
import { resolveSelection } from './space-selection';

const PREFERENCE_KEYS = { files: 'filesSpaceId', photos: 'photosSpaceId' } as const;

interface SelectedSpace {
  /** Null until the account has a node with a space. */
  selection: SpaceLocation | null;
  selectSpace(spaceId: string): void;
}

/** The space that the Files or Photos tab shows. Each tab remembers its own. */
export function useSelectedSpace(tab: keyof typeof PREFERENCE_KEYS): SelectedSpace {
  const preferences = usePreferencesStore();
  const key = PREFERENCE_KEYS[tab];
  const selectedSpaceId = useStore(preferences, (state) => state[key]);
  const selection = useStore(
    useAccount().nodes.store,
    useShallow(({ nodes }) => resolveSelection(nodes, selectedSpaceId)),
  );
  const selectSpace = useCallback(
    (spaceId: string) => {
      // Each `setState` is a flushed write, behind which the next listing would wait.
      if (preferences.getState()[key] !== spaceId) preferences.setState({ [key]: spaceId });
    },
    [preferences, key],
  );

  // The default is remembered too, so that a node added later does not silently replace it.
  const defaultSpaceId = selectedSpaceId === null ? selection?.space.id : undefined;
  useEffect(() => {
    if (defaultSpaceId && preferences.getState()[key] === null) selectSpace(defaultSpaceId);
  }, [defaultSpaceId, preferences, key, selectSpace]);

  return { selection, selectSpace };
}
