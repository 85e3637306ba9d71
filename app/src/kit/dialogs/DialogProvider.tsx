import { Fragment, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ChoiceDialog } from './ChoiceDialog';
import { PromptDialog } from './PromptDialog';
import { showSystemChoice, showSystemPrompt } from './system-alerts';
import { DialogsContext, type Dialogs } from './use-dialogs';

type Presenter = Pick<Dialogs, 'choose' | 'prompt'>;

interface QueuedDialog {
  id: number;
  element: ReactNode;
}

type UpdateQueue = (update: (queue: QueuedDialog[]) => QueuedDialog[]) => void;

/** Shows one dialog at a time, in the order requested. iOS uses the system's alerts. */
export function DialogProvider({ children }: PropsWithChildren) {
  const [[currentDialog], updateQueue] = useState<QueuedDialog[]>([]);
  const dialogs = useMemo(
    () =>
      createDialogs(
        Platform.OS === 'ios'
          ? { choose: showSystemChoice, prompt: showSystemPrompt }
          : createQueuePresenter(updateQueue),
      ),
    [],
  );
  return (
    <DialogsContext value={dialogs}>
      {children}
      {currentDialog && <Fragment key={currentDialog.id}>{currentDialog.element}</Fragment>}
    </DialogsContext>
  );
}

function createQueuePresenter(updateQueue: UpdateQueue): Presenter {
  let nextId = 0;

  function enqueueDialog<Result>(renderDialog: (onClose: (result: Result) => void) => ReactNode) {
    return new Promise<Result>((resolve) => {
      const id = nextId++;
      const element = renderDialog((result) => {
        updateQueue((queue) => queue.filter((dialog) => dialog.id !== id));
        resolve(result);
      });
      updateQueue((queue) => [...queue, { id, element }]);
    });
  }

  return {
    choose: (request) =>
      enqueueDialog((onClose) => <ChoiceDialog request={request} onClose={onClose} />),
    prompt: (request) =>
      enqueueDialog((onClose) => <PromptDialog request={request} onClose={onClose} />),
  };
}

function createDialogs({ choose, prompt }: Presenter): Dialogs {
  return {
    choose,
    prompt,
    async confirm({ confirmLabel, isDestructive, ...request }) {
      const choices = [{ label: confirmLabel, value: true, isDestructive }];
      return (await choose({ ...request, choices })) ?? false;
    },
    async alert(request) {
      await choose({ ...request, choices: [], cancelLabel: 'OK' });
    },
  };
}
