import { Button } from '../../kit/Button';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { Icon } from '../../kit/Icon';
import { Notice } from '../../kit/Notice';
import { Sheet } from '../../kit/Sheet';
import { Spinner } from '../../kit/Spinner';
import { describeRoutes, describeStatus, getStatusLabel } from './connection-wording';
import { useConnection } from './use-connection';

const ROUTE_ICONS = { websocket: 'wifi', webrtc: 'web', relay: 'relay' } as const;
const MODE_TONES = { direct: 'good', relay: 'warning' } as const;
const STATE_MARKS = {
  inUse: <Icon name="success" size={20} color="good" />,
  trying: <Spinner />,
  failed: <Icon name="blocked" size={20} color="muted" />,
  unused: null,
};

interface ConnectionSheetProps {
  nodeId: string;
  onClose(): void;
}

export function ConnectionSheet({ nodeId, onClose }: ConnectionSheetProps) {
  const { status, connect } = useConnection(nodeId);
  const { phase, mode } = status;
  return (
    <Sheet
      title="Connection"
      onClose={onClose}
      footer={phase === 'disconnected' && <Button label="Try again" onPress={connect} />}
    >
      <Notice
        title={getStatusLabel(status)}
        message={describeStatus(status)}
        tone={mode ? MODE_TONES[mode] : 'info'}
        icon={mode ?? undefined}
      />
      <FormGroup title="Routes, fastest first">
        {describeRoutes(status).map(({ kind, title, detail, state }) => (
          <FormRow
            key={kind}
            icon={ROUTE_ICONS[kind]}
            label={title}
            detail={detail}
            trailing={STATE_MARKS[state]}
          />
        ))}
      </FormGroup>
    </Sheet>
  );
}
