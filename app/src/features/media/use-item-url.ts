import { useState } from 'react';
import { useContentUrl } from '../files/use-content-url';
import type { ViewerItem } from './viewer-item';

/** A streaming URL of the item's original bytes. The calling component must be keyed by `item.id`. */
export function useItemUrl(item: ViewerItem) {
  const [source] = useState(() => item.openContent());
  return useContentUrl(source);
}
