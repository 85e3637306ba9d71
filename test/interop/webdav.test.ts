import { startApacheWebdav } from '../support/remote-servers/apache';
import { startRcloneWebdav } from '../support/remote-servers/rclone';
import { describeStorageConformance } from './storage-conformance';

describeStorageConformance('WebDAV on Apache with Digest authentication', startApacheWebdav);
describeStorageConformance('WebDAV on rclone with Basic authentication', startRcloneWebdav);
