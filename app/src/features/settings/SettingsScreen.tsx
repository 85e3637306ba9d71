import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../kit/Screen';
import { usePlatform } from '../../platform/use-platform';
import { NotificationsGroup } from '../notifications/NotificationsGroup';
import { PlanGroup } from '../plus/PlanGroup';
import { StorageModeGroup } from '../storage-mode/StorageModeGroup';
import { AboutGroup } from './AboutGroup';
import { AccountGroup } from './AccountGroup';
import { CacheGroup } from './CacheGroup';
import { SignOutGroup } from './SignOutGroup';

export function SettingsScreen() {
  const { notifier, storageMode } = usePlatform();
  return (
    <Screen title="Settings" hasLargeTitle layout="grouped" banner={<OfflineBanner />}>
      <AccountGroup />
      <PlanGroup />
      {notifier && <NotificationsGroup notifier={notifier} />}
      <CacheGroup />
      {storageMode && <StorageModeGroup storageMode={storageMode} />}
      <AboutGroup />
      <SignOutGroup />
    </Screen>
  );
}
