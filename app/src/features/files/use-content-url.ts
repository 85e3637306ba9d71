import type { ContentSource, PublishedContent } from '@tuckloft/core/gateway/content-gateway';
import { useEffect, useState } from 'react';
import { usePlatform } from '../../platform/use-platform';

interface ContentUrl {
  url: string | null;
  error: unknown;
}

/** Publishes `source` for as long as the component shows it. Memoize `source`. */
export function useContentUrl(source: ContentSource | null): ContentUrl {
  const { gateway } = usePlatform().files;
  const [result, setResult] = useState<ContentUrl & { source: ContentSource }>();

  useEffect(() => {
    if (!source) return;
    let isCurrent = true;
    let published: PublishedContent | undefined;
    gateway.publishContent(source).then(
      (content) => {
        published = content;
        if (isCurrent) setResult({ source, url: content.url, error: null });
        else content.release();
      },
      (error: unknown) => isCurrent && setResult({ source, url: null, error }),
    );
    return () => {
      isCurrent = false;
      published?.release();
      setResult(undefined);
    };
  }, [gateway, source]);

  return result && result.source === source ? result : { url: null, error: null };
}
