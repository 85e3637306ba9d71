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
    function forgetResource() {
      if (current === opening) current = null;
    }
    const opening = openResource(forgetResource);
    opening.catch(forgetResource);
    current = opening;
    return opening;
  };
}
