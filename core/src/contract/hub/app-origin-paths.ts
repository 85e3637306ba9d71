/** The only two paths that the hub serves on a remote app's origin. */
export const BOOTSTRAP_PATH = '/.tuckloft-bootstrap';
export const WORKER_PATH = '/.tuckloft-worker.js';
