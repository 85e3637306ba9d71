import { NodeCapsule } from './NodeCapsule';
import { getLocationLabel, getNumberedSpaceLabel } from './space-selection';
import { useSpaceMenu, type SpaceMenuOptions } from './use-space-menu';

/** Shows the selected node and space, and opens the menu that changes them. */
export function SpaceCapsule(props: SpaceMenuOptions) {
  const openSpaceMenu = useSpaceMenu(props);
  const { selection } = props;
  if (!selection) return null;
  return (
    <NodeCapsule
      node={selection.node}
      detail={getNumberedSpaceLabel(selection)}
      label={`Device and space: ${getLocationLabel(selection)}`}
      onPress={openSpaceMenu}
    />
  );
}
