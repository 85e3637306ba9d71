import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../kit/Icon';
import { Spinner } from '../../kit/Spinner';
import { categoryColors, darkColors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { PageMessage } from './PageMessage';
import { useItemUrl } from './use-item-url';
import type { ViewerItem } from './viewer-item';

/** Keeps the player's own controls clear of the viewer's bars. */
const BAR_CLEARANCE = sizes.header + spacing.gutter;

interface PlayerPageProps {
  item: ViewerItem;
  onRetry(): void;
}

/** Streams a video or a song with the system's playback controls. */
export function PlayerPage(props: PlayerPageProps) {
  const { url, error } = useItemUrl(props.item);
  if (error) return <PageMessage {...props} />;
  return url ? <Player {...props} url={url} /> : <Spinner size="large" color="muted" />;
}

function Player({ item, url, onRetry }: PlayerPageProps & { url: string }) {
  const insets = useSafeAreaInsets();
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => player.play(), [player]);

  if (status === 'error') return <PageMessage item={item} onRetry={onRetry} />;
  return (
    <View
      style={[
        styles.stage,
        item.category === 'music' && styles.musicStage,
        { top: insets.top + BAR_CLEARANCE, bottom: insets.bottom + BAR_CLEARANCE },
      ]}
    >
      <VideoView
        accessibilityLabel={item.name}
        player={player}
        contentFit="contain"
        surfaceType="textureView"
        playsInline
        nativeControls
        fullscreenOptions={{ enable: true }}
        style={styles.video}
      />
      {item.category === 'music' && (
        <View style={styles.artworkLayer}>
          <View style={styles.artwork}>
            <Icon name="music" size={72} tint={categoryColors.music} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', left: 0, right: 0 },
  musicStage: { marginHorizontal: spacing.gutter },
  video: { width: '100%', height: '100%' },
  // Phones draw their play button in the centre.
  artworkLayer: {
    position: 'absolute',
    width: '100%',
    height: '42%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  artwork: { padding: 48, borderRadius: radii.dialog, backgroundColor: darkColors.surface },
});
