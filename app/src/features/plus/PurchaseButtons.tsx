import type { PlanStatus } from '@tuckloft/core/contract/hub/plan-routes';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../account/use-is-offline';
import { formatError } from '../../format/format-error';
import { Button } from '../../kit/Button';
import { Notice } from '../../kit/Notice';
import { Text } from '../../kit/Text';
import { useToast } from '../../kit/toast/use-toast';
import { useBuyPass, usePrice, useRestorePurchases } from '../../queries/plan';
import { spacing } from '../../theme/metrics';
import type { PurchaseStore } from './purchase-store';

interface PurchaseButtonsProps {
  store: PurchaseStore;
  status: PlanStatus;
}

export function PurchaseButtons({ store, status }: PurchaseButtonsProps) {
  const isOffline = useIsOffline();
  const { showToast, showError } = useToast();
  const price = usePrice(store, status.productId);
  const purchase = useBuyPass(store, status.productId);
  const restore = useRestorePurchases(store);
  const offer = status.plan === 'plus' ? 'Add a year' : 'Get Plus';

  async function restorePurchases() {
    const { plan } = await restore.mutateAsync();
    purchase.reset();
    showToast(plan === 'plus' ? 'Plus is active' : 'There is no purchase to restore');
  }

  return (
    <View style={styles.column}>
      {purchase.data === 'purchased' && <Notice tone="good" message="Thank you. Plus is active." />}
      {purchase.data === 'pending' && (
        <Notice
          icon="clock"
          message="The payment is waiting for approval. Plus starts after that."
        />
      )}
      {purchase.error && (
        <Notice
          tone="danger"
          title={formatError(purchase.error)}
          message="If you were charged, choose Restore purchases."
        />
      )}
      {price.data || price.isPending ? (
        <Button
          label={price.data ? `${offer} for ${price.data}` : offer}
          isDisabled={isOffline}
          isLoading={price.isPending || purchase.isPending}
          onPress={() => purchase.mutate()}
        />
      ) : (
        <Notice
          tone="warning"
          message="The store is not offering Plus right now."
          action={{ label: 'Retry', onPress: () => void price.refetch() }}
        />
      )}
      <Text variant="caption" color="muted" isCentered>
        One payment for one year. It does not renew by itself.
      </Text>
      <Button
        variant="plain"
        size="small"
        label="Restore purchases"
        isLoading={restore.isPending}
        onPress={() => void restorePurchases().catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
});
