import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../account/use-is-offline';
import { EmptyState } from '../../kit/EmptyState';
import { useSpace } from '../../queries/nodes';
import { darkColors } from '../../theme/colors';
import type { ViewerItem } from './viewer-item';

interface PageMessageProps {
  item: ViewerItem;
  onRetry(): void;
}

/** Says why an item cannot be shown or played. */
export function PageMessage({ item, onRetry }: PageMessageProps) {
  const node = useSpace(item.file?.spaceId)?.node;
  const isUnreachable = useIsOffline() || node?.status === 'offline';
  const action = { label: 'Try again', onPress: onRetry };
  return (
    <View style={styles.cover}>
      {isUnreachable ? (
        <EmptyState
          icon="offline"
          title="Not available offline"
          message={`It opens once ${node?.name ?? 'your device'} can be reached.`}
          action={action}
        />
      ) : (
        <EmptyState
          icon="warning"
          title={
            item.category === 'image'
              ? 'This picture cannot be shown'
              : 'This file cannot be played'
          }
          message="It may be damaged, or in a format that needs another app. The original can still be downloaded."
          action={action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: darkColors.page },
});
