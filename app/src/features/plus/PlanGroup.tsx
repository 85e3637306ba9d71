import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { usePlan } from '../../queries/plan';

const PLAN_LABELS = { free: 'Free', plus: 'Plus' };

/** The plan's rows in Settings. */
export function PlanGroup() {
  const { openScreen } = useAppNavigation();
  const status = usePlan().data;
  return (
    <FormGroup title="Purchases">
      <FormRow
        icon="star"
        label="Plan"
        value={status && PLAN_LABELS[status.plan]}
        onPress={() => openScreen('Plus')}
      />
      {status && (
        <FormRow
          icon="relay"
          label="Relayed this month"
          value={formatBytes(status.relayBytesThisMonth)}
        />
      )}
    </FormGroup>
  );
}
