import { FormGroup } from '@tuckloft/app/src/kit/FormGroup';
import { FormRow } from '@tuckloft/app/src/kit/FormRow';
import { SegmentedControl } from '@tuckloft/app/src/kit/SegmentedControl';
import { SwitchRow } from '@tuckloft/app/src/kit/SwitchRow';
import { useStore } from 'zustand';
import type { DevSwitches } from '../dev-switches';

const NETWORK_OPTIONS = [
  { value: 'wifi', label: 'Wi-Fi' },
  { value: 'cellular', label: 'Cellular' },
  { value: 'offline', label: 'Airplane' },
] as const;

interface SwitchGroupsProps {
  switches: DevSwitches;
}

export function SwitchGroups({ switches }: SwitchGroupsProps) {
  const state = useStore(switches);
  return (
    <>
      <SegmentedControl
        label="Network"
        options={NETWORK_OPTIONS}
        value={state.network}
        onChange={(network) => switches.setState({ network })}
      />
      <FormGroup>
        <SwitchRow
          label="Force relay"
          value={state.isRelayForced}
          onChange={(isRelayForced) => switches.setState({ isRelayForced })}
        />
        <SwitchRow
          label="Camera access"
          value={state.isCameraAllowed}
          onChange={(isCameraAllowed) => switches.setState({ isCameraAllowed })}
        />
        <SwitchRow
          label="Notification access"
          value={state.areNotificationsAllowed}
          onChange={(areNotificationsAllowed) => switches.setState({ areNotificationsAllowed })}
        />
        {state.notifications.map(({ id, title, body }) => (
          <FormRow key={id} icon="notifications" label={title} detail={body} />
        ))}
      </FormGroup>
    </>
  );
}
