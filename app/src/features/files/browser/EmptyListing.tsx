import { EmptyState } from '../../../kit/EmptyState';
import { usePlatform } from '../../../platform/use-platform';
import { useLayout } from '../../../theme/use-layout';
import type { BrowserAction } from '../actions/browser-action';
import type { BrowserView } from './use-browser-view';

const CATEGORY_TITLES = {
  image: 'No images',
  video: 'No videos',
  music: 'No music',
  document: 'No documents',
  other: 'No other files',
};

interface EmptyListingProps {
  view: BrowserView;
  uploadAction: BrowserAction | undefined;
}

export function EmptyListing({ view, uploadAction }: EmptyListingProps) {
  const { desktopInput } = usePlatform().files;
  const canDrop = useLayout().hasSidebar && desktopInput;
  const { search, category } = view.query;
  const showAllAction = { label: 'Show all files', onPress: () => view.setCategory(undefined) };

  if (search) {
    const message = `No name contains “${search}”. Check the spelling, or try part of the name.`;
    return (
      <EmptyState
        icon="search"
        title="No results"
        message={message}
        action={category && showAllAction}
      />
    );
  }
  if (category) {
    return (
      <EmptyState
        icon={category === 'other' ? 'file' : category}
        title={CATEGORY_TITLES[category]}
        message="This folder has nothing of that kind."
        action={showAllAction}
      />
    );
  }
  if (!uploadAction) {
    return (
      <EmptyState
        icon="folder"
        title="Nothing here yet"
        message="Files that others add appear here."
      />
    );
  }
  return (
    <EmptyState
      icon="folder"
      title="Nothing here yet"
      message={
        canDrop
          ? 'Drop files or folders here, or choose some to upload.'
          : 'Upload files to keep them safe at home.'
      }
      action={{ label: uploadAction.label, onPress: uploadAction.onPress }}
    />
  );
}
