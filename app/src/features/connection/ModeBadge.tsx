import type { LinkMode } from '@tuckloft/core/link/node-connection';
import { Badge } from '../../kit/Badge';
import { MODE_LABELS } from './connection-wording';

interface ModeBadgeProps {
  mode: LinkMode;
}

export function ModeBadge({ mode }: ModeBadgeProps) {
  return (
    <Badge label={MODE_LABELS[mode]} icon={mode} tone={mode === 'direct' ? 'good' : 'warning'} />
  );
}
