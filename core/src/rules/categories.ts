import mime from 'mime';
import type { Category } from '../contract/models/file-entry';
import { splitExtension } from './paths';

const UNKNOWN_MIME_TYPE = 'application/octet-stream';

/** Camera formats that the `mime` package does not list. */
const CAMERA_MIME_TYPES = new Map([
  ['.arw', 'image/x-sony-arw'],
  ['.cr2', 'image/x-canon-cr2'],
  ['.cr3', 'image/x-canon-cr3'],
  ['.dng', 'image/x-adobe-dng'],
  ['.hif', 'image/heif'],
  ['.nef', 'image/x-nikon-nef'],
  ['.nrw', 'image/x-nikon-nrw'],
  ['.orf', 'image/x-olympus-orf'],
  ['.pef', 'image/x-pentax-pef'],
  ['.raf', 'image/x-fuji-raf'],
  ['.rw2', 'image/x-panasonic-rw2'],
  ['.srw', 'image/x-samsung-srw'],
  ['.mts', 'video/mp2t'],
]);

const DOCUMENT_EXTENSION_PATTERN = /\.(pdf|docx?|xlsx?|pptx?|txt|md)$/i;
const DOCUMENT_MIME_TYPE_PATTERN =
  /^application\/(pdf$|msword$|vnd\.openxmlformats-officedocument\.)/;

/** The extension decides; `declaredMimeType` is used for names without a known one. */
export function getMimeType(name: string, declaredMimeType?: string): string {
  const extension = splitExtension(name).extension.toLowerCase();
  return (
    CAMERA_MIME_TYPES.get(extension) ??
    mime.getType(extension) ??
    declaredMimeType ??
    UNKNOWN_MIME_TYPE
  );
}

export function getCategory(name: string, mimeType = getMimeType(name)): Category {
  if (mimeType.startsWith('image/')) return 'image';
  if (mimeType.startsWith('video/')) return 'video';
  if (mimeType.startsWith('audio/')) return 'music';
  if (DOCUMENT_EXTENSION_PATTERN.test(name) || DOCUMENT_MIME_TYPE_PATTERN.test(mimeType)) {
    return 'document';
  }
  return 'other';
}
