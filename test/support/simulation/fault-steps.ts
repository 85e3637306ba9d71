import type { FaultStep } from './simulation-steps';
import type { World } from './simulation-world';

export async function runFaultStep(
  { hub, phones, nodes, startTask }: World,
  step: FaultStep,
): Promise<void> {
  switch (step.type) {
    case 'restartHub':
      return hub.restart();
    case 'startMirror': {
      const settings = { id: nodes[0].id, mirrorNodeId: nodes[1].id };
      return startTask(phones[0].getAccount().hub.call('PATCH /nodes/:id', settings));
    }
    case 'restoreNetwork':
      for (const node of nodes) node.setPartition('none');
      for (const phone of phones) phone.setOnline(true);
      return;
    case 'disconnectPhone':
      return phones[step.phoneIndex].setOnline(false);
    case 'killPhone':
      return phones[step.phoneIndex].killApp();
    case 'disconnectNode':
      return nodes[step.nodeIndex].setPartition('all');
    case 'disconnectNodeFromHub':
      return nodes[step.nodeIndex].setPartition('hub');
    case 'restartNode':
      return nodes[step.nodeIndex].restart();
    case 'crashNode':
      return nodes[step.nodeIndex].planCrash(step);
  }
}
