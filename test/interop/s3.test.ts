import { startMinio } from '../support/remote-servers/minio';
import { startRcloneS3 } from '../support/remote-servers/rclone';
import { describeStorageConformance } from './storage-conformance';

describeStorageConformance('S3 on MinIO', startMinio);
describeStorageConformance('S3 on rclone', startRcloneS3);
