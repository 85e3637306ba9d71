import type { RemoteApp } from '@tuckloft/core/contract/models/remote-app';
import { REMOTE_APP_TRAITS } from '@tuckloft/core/remote-apps/remote-app-types';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../account/use-is-offline';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Divider } from '../../kit/Divider';
import { EmptyState } from '../../kit/EmptyState';
import { ErrorState } from '../../kit/ErrorState';
import { IconButton } from '../../kit/IconButton';
import { LoadingState } from '../../kit/LoadingState';
import { Notice } from '../../kit/Notice';
import { Screen } from '../../kit/Screen';
import { Text } from '../../kit/Text';
import type { ScreenProps } from '../../navigation/screen-params';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useNode } from '../../queries/nodes';
import { spacing } from '../../theme/metrics';
import { useRemoteApps } from './remote-app-queries';
import { REMOTE_APP_ICON_SIZE } from './RemoteAppIcon';
import { RemoteAppRow } from './RemoteAppRow';

const SECTION_TITLES = { web: 'Web apps', terminal: 'Terminals', files: 'File servers' };

export function RemoteAppsScreen({ route }: ScreenProps<'RemoteApps'>) {
  const { nodeId } = route.params;
  const node = useNode(nodeId);
  const isOffline = useIsOffline();
  const { openScreen } = useAppNavigation();
  const { data, error, refetch } = useRemoteApps(nodeId);
  const addAction = {
    label: 'Add remote app',
    onPress: () => openScreen('AddRemoteApp', { nodeId }),
  };

  function renderContent() {
    if (!data) {
      if (!error) return <LoadingState />;
      return <ErrorState title="Remote apps could not be loaded" error={error} onRetry={refetch} />;
    }
    if (data.remoteApps.length === 0) {
      return (
        <EmptyState
          icon="apps"
          title="No remote apps yet"
          message={`Reach your router, a terminal or another file server at home from anywhere, through ${node?.name ?? 'this device'}.`}
          action={isOffline ? undefined : addAction}
        />
      );
    }
    return Object.entries(SECTION_TITLES).map(([view, title]) => (
      <RemoteAppSection
        key={view}
        title={title}
        remoteApps={data.remoteApps.filter(({ type }) => REMOTE_APP_TRAITS[type].view === view)}
        isDisabled={isOffline}
      />
    ));
  }

  return (
    <Screen
      layout="scroll"
      title="Remote apps"
      actions={
        data?.remoteApps.length ? (
          <IconButton icon="add" isDisabled={isOffline} {...addAction} />
        ) : null
      }
      banner={
        node?.status === 'offline' && !isOffline ? (
          <Notice
            isInset
            icon="offline"
            message={`${node.name} is offline. Turn it on to open its apps.`}
          />
        ) : (
          <OfflineBanner detail="Remote apps open when you are back online." />
        )
      }
      onRefresh={refetch}
    >
      {renderContent()}
    </Screen>
  );
}

interface RemoteAppSectionProps {
  title: string;
  remoteApps: RemoteApp[];
  isDisabled: boolean;
}

function RemoteAppSection({ title, remoteApps, isDisabled }: RemoteAppSectionProps) {
  if (remoteApps.length === 0) return null;
  return (
    <View>
      <Text
        role="heading"
        aria-level={2}
        variant="detailStrong"
        color="muted"
        style={styles.sectionTitle}
      >
        {title}
      </Text>
      {remoteApps.map((remoteApp, index) => (
        <Fragment key={remoteApp.id}>
          {index > 0 && <Divider inset={spacing.gutter + REMOTE_APP_ICON_SIZE + spacing.md} />}
          <RemoteAppRow remoteApp={remoteApp} isDisabled={isDisabled} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sectionTitle: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.xs,
  },
});
