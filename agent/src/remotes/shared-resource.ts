/**
 * Returns a getter that opens a resource on first use and shares it. The next call opens it again
 * after `openResource` has failed or called `handleClose`.
 */
export function shareResource<Resource>(
  openResource: (handleClose: () => void) => Promise<Resource>,
): () => Promise<Resource> {
  let current: Promise<Resource> | null = null;

  return () => {
    if (current) return current;
    function evictResource() {
      if (current === opening) current = null;
    }
    const opening = openResource(evictResource);
    opening.catch(evictResource);
    current = opening;
    return opening;
  };
}
