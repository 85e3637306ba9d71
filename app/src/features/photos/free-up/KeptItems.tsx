import { formatCount, formatNumber } from '@tuckloft/core/format/format-count';
import { FormGroup } from '../../../kit/FormGroup';
import { FormRow } from '../../../kit/FormRow';
import { KEEP_REASONS, type KeptGroup } from './free-up-messages';

const MAX_NAME_COUNT = 3;

/** The items that stay on the phone, by reason. */
export function KeptItems({ groups }: { groups: KeptGroup[] }) {
  const itemCount = groups.flatMap(({ names }) => names).length;
  if (itemCount === 0) return null;
  return (
    <FormGroup title={`${formatCount(itemCount, 'item stays', 'items stay')} on this phone`}>
      {groups.map(({ reason, names }) => (
        <FormRow key={reason} label={KEEP_REASONS[reason]} detail={formatNames(names)} />
      ))}
    </FormGroup>
  );
}

function formatNames(names: string[]): string {
  const shownNames = names.slice(0, MAX_NAME_COUNT).join(', ');
  const hiddenCount = names.length - MAX_NAME_COUNT;
  return hiddenCount > 0 ? `${shownNames} and ${formatNumber(hiddenCount)} more` : shownNames;
}
