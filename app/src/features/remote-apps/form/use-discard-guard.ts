import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialogs } from '../../../kit/dialogs/use-dialogs';

/** Asks before the screen is left while it has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void dialogs
      .confirm({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
      .then((isConfirmed) => {
        if (isConfirmed) navigation.dispatch(data.action);
      });
  });
}
