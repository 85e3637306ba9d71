import type { PlanStatus } from '@tuckloft/core/contract/hub/plan-routes';
import { formatBytes, formatSpeed } from '@tuckloft/core/format/format-bytes';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import { formatDate } from '../../format/format-date';
import { FormGroup } from '../../kit/FormGroup';
import { FormIntro } from '../../kit/FormIntro';
import { FormRow } from '../../kit/FormRow';
import { Notice } from '../../kit/Notice';
import { Screen } from '../../kit/Screen';
import { usePlatform } from '../../platform/use-platform';
import { usePlan } from '../../queries/plan';
import { PurchaseButtons } from './PurchaseButtons';

export function PlusScreen() {
  return (
    <Screen layout="grouped" banner={<OfflineBanner />}>
      <FormIntro
        icon="speed"
        title="Tuckloft Plus"
        message="When your devices cannot reach each other directly, the server relays their encrypted transfers. Plus makes those faster for a year."
      />
      <QueryContent query={usePlan()} errorTitle="Your plan could not be loaded">
        {(status) => (
          <>
            <PlanGroups status={status} />
            <PurchaseOffer status={status} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function PlanGroups({ status }: { status: PlanStatus }) {
  const { plan, expiresAt, relayBytesPerSecond, relayBytesThisMonth } = status;
  return (
    <>
      <FormGroup title="Relay speed" note="Direct transfers are never limited.">
        <FormRow
          label="Free"
          detail={plan === 'free' ? 'Your plan' : undefined}
          value={formatRate(relayBytesPerSecond.free)}
        />
        <FormRow
          label="Plus"
          detail={
            plan === 'plus' && expiresAt ? `Your plan until ${formatDate(expiresAt)}` : undefined
          }
          value={formatRate(relayBytesPerSecond.plus)}
        />
      </FormGroup>
      <FormGroup>
        <FormRow label="Relayed this month" value={formatBytes(relayBytesThisMonth)} />
      </FormGroup>
    </>
  );
}

function PurchaseOffer({ status }: { status: PlanStatus }) {
  const { purchaseStore } = usePlatform();
  if (purchaseStore && status.stores.includes(purchaseStore.name)) {
    return <PurchaseButtons store={purchaseStore} status={status} />;
  }
  if (status.stores.length === 0) return <Notice message="This server does not sell Plus." />;
  const phones = status.stores
    .map((name) => (name === 'apple' ? 'iPhone' : 'Android'))
    .join(' or ');
  return (
    <Notice message={`Buy Plus in the ${phones} app. It then applies to your whole account.`} />
  );
}

function formatRate(bytesPerSecond: number | null): string {
  return bytesPerSecond === null ? 'Unlimited' : formatSpeed(bytesPerSecond);
}
