import type { RemoteAppType } from '@tuckloft/core/contract/models/remote-app';
import { REMOTE_APP_TRAITS } from '@tuckloft/core/remote-apps/remote-app-types';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../kit/Icon';
import { categoryColors, darkColors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { TYPE_LABELS } from './remote-app-labels';

export const REMOTE_APP_ICON_SIZE = 40;

const TILE_COLORS = {
  web: categoryColors.video,
  terminal: darkColors.hairline,
  files: categoryColors.image,
};

export function RemoteAppIcon({ type }: { type: RemoteAppType }) {
  return (
    <View style={[styles.tile, { backgroundColor: TILE_COLORS[REMOTE_APP_TRAITS[type].view] }]}>
      <Icon name={TYPE_LABELS[type].icon} size={22} tint={darkColors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: REMOTE_APP_ICON_SIZE,
    height: REMOTE_APP_ICON_SIZE,
    borderRadius: radii.input,
  },
});
