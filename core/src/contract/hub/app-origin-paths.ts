/** The only two paths that the hub serves on a remote app's origin. */
export const BOOTSTRAP_PATH = '/.tuckloft-bootstrap';
export const WORKER_PATH = '/.tuckloft-worker.js';

/** A remote app keeps its own origin and the usual abilities, but cannot navigate the app's window. */
export const APP_SANDBOX =
  'allow-same-origin allow-scripts allow-forms allow-modals allow-downloads allow-popups';
