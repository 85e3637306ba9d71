import { useState } from 'react';
import { Viewer, type ViewerProps } from './Viewer';
import { ViewerModal } from './ViewerModal';

interface MediaViewerProps extends Omit<ViewerProps, 'index' | 'onIndexChange'> {
  initialIndex: number;
}

/** Shows pictures, videos and music full screen for as long as it is rendered. */
export function MediaViewer({ initialIndex, ...viewerProps }: MediaViewerProps) {
  const [index, setIndex] = useState(initialIndex);
  return (
    <ViewerModal onClose={viewerProps.onClose}>
      <Viewer
        {...viewerProps}
        index={Math.min(index, viewerProps.itemCount - 1)}
        onIndexChange={setIndex}
      />
    </ViewerModal>
  );
}
