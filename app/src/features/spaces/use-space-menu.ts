import type { SpaceLocation } from '@tuckloft/core/client/node-directory';
import type { GestureResponderEvent } from 'react-native';
import { getPressAnchor, useMenu, type MenuItem } from '../../kit/menu/use-menu';
import { useNodes } from '../../queries/nodes';
import { getNumberedSpaceLabel, getSpaceIcon, listSpaceLocations } from './space-selection';

export interface SpaceMenuOptions {
  selection: SpaceLocation | null;
  onSelect(spaceId: string, location: SpaceLocation): void;
  /** Limits the choices, such as to spaces that the user may write to. */
  filter?(location: SpaceLocation): boolean;
  /** Listed after the spaces. */
  extraItems?: MenuItem[];
}

/** Returns a press handler that opens the menu of every node's spaces. */
export function useSpaceMenu({
  selection,
  onSelect,
  filter = () => true,
  extraItems = [],
}: SpaceMenuOptions) {
  const { nodes } = useNodes();
  const { openMenu } = useMenu();
  return (event: GestureResponderEvent) =>
    openMenu({
      title: 'Device and space',
      anchor: getPressAnchor(event),
      items: [
        ...listSpaceLocations(nodes)
          .filter(filter)
          .map((location, index, locations) => ({
            label: location.node.name,
            detail: getNumberedSpaceLabel(location),
            icon: getSpaceIcon(location.space),
            isChecked: location.space.id === selection?.space.id,
            startsGroup: location.node !== locations[index - 1]?.node,
            onPress: () => onSelect(location.space.id, location),
          })),
        ...extraItems,
      ],
    });
}
