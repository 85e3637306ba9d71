import type MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { SFSymbol } from 'expo-symbols';

interface IconGlyphs {
  ios: SFSymbol;
  material: keyof typeof MaterialIcons.glyphMap;
}

export const iconGlyphs = {
  // Navigation
  back: { ios: 'chevron.left', material: 'arrow-back' },
  forward: { ios: 'chevron.right', material: 'arrow-forward' },
  chevronLeft: { ios: 'chevron.left', material: 'chevron-left' },
  chevronRight: { ios: 'chevron.right', material: 'chevron-right' },
  chevronDown: { ios: 'chevron.down', material: 'expand-more' },
  chevronUp: { ios: 'chevron.up', material: 'expand-less' },
  switcher: { ios: 'chevron.up.chevron.down', material: 'unfold-more' },
  close: { ios: 'xmark', material: 'close' },
  more: { ios: 'ellipsis', material: 'more-horiz' },
  search: { ios: 'magnifyingglass', material: 'search' },
  settings: { ios: 'gearshape.fill', material: 'settings' },
  openExternal: { ios: 'arrow.up.forward.square', material: 'open-in-new' },
  arrowUp: { ios: 'arrow.up', material: 'arrow-upward' },
  arrowDown: { ios: 'arrow.down', material: 'arrow-downward' },
  arrowLeft: { ios: 'arrow.left', material: 'arrow-back' },
  arrowRight: { ios: 'arrow.right', material: 'arrow-forward' },
  // Actions
  add: { ios: 'plus', material: 'add' },
  check: { ios: 'checkmark', material: 'check' },
  select: { ios: 'checkmark.circle', material: 'check-circle-outline' },
  selectAll: { ios: 'checklist', material: 'done-all' },
  edit: { ios: 'pencil', material: 'edit' },
  rename: { ios: 'character.cursor.ibeam', material: 'drive-file-rename-outline' },
  copy: { ios: 'doc.on.doc', material: 'content-copy' },
  paste: { ios: 'doc.on.clipboard', material: 'content-paste' },
  move: { ios: 'arrow.forward.square', material: 'drive-file-move-outline' },
  delete: { ios: 'trash', material: 'delete-outline' },
  deleteForever: { ios: 'trash.slash', material: 'delete-forever' },
  restore: { ios: 'arrow.uturn.backward', material: 'restore' },
  share: { ios: 'square.and.arrow.up', material: 'share' },
  send: { ios: 'paperplane', material: 'send' },
  upload: { ios: 'arrow.up.to.line', material: 'file-upload' },
  download: { ios: 'arrow.down.to.line', material: 'file-download' },
  refresh: { ios: 'arrow.clockwise', material: 'refresh' },
  pause: { ios: 'pause.fill', material: 'pause' },
  play: { ios: 'play.fill', material: 'play-arrow' },
  sort: { ios: 'arrow.up.arrow.down', material: 'sort' },
  grid: { ios: 'square.grid.2x2', material: 'grid-view' },
  list: { ios: 'list.bullet', material: 'format-list-bulleted' },
  scan: { ios: 'qrcode.viewfinder', material: 'qr-code-scanner' },
  keyboard: { ios: 'keyboard', material: 'keyboard' },
  show: { ios: 'eye', material: 'visibility' },
  hide: { ios: 'eye.slash', material: 'visibility-off' },
  signOut: { ios: 'rectangle.portrait.and.arrow.right', material: 'logout' },
  // Files
  folder: { ios: 'folder.fill', material: 'folder' },
  newFolder: { ios: 'folder.badge.plus', material: 'create-new-folder' },
  uploadFolder: { ios: 'square.and.arrow.up.on.square', material: 'drive-folder-upload' },
  file: { ios: 'doc.fill', material: 'insert-drive-file' },
  document: { ios: 'doc.text.fill', material: 'description' },
  image: { ios: 'photo.fill', material: 'image' },
  video: { ios: 'video.fill', material: 'videocam' },
  music: { ios: 'music.note', material: 'music-note' },
  archive: { ios: 'doc.zipper', material: 'folder-zip' },
  history: { ios: 'clock.arrow.circlepath', material: 'history' },
  transfers: { ios: 'arrow.up.arrow.down', material: 'swap-vert' },
  // Photos
  photos: { ios: 'photo.on.rectangle', material: 'photo-library' },
  album: { ios: 'rectangle.stack', material: 'photo-album' },
  livePhoto: { ios: 'livephoto', material: 'motion-photos-on' },
  camera: { ios: 'camera', material: 'photo-camera' },
  calendar: { ios: 'calendar', material: 'calendar-today' },
  backup: { ios: 'arrow.clockwise.icloud', material: 'backup' },
  verified: { ios: 'checkmark.seal.fill', material: 'verified' },
  freeSpace: { ios: 'sparkles', material: 'cleaning-services' },
  // Devices and connections
  devices: { ios: 'laptopcomputer.and.iphone', material: 'devices' },
  computer: { ios: 'laptopcomputer', material: 'laptop' },
  phone: { ios: 'iphone', material: 'smartphone' },
  server: { ios: 'server.rack', material: 'dns' },
  storage: { ios: 'internaldrive', material: 'storage' },
  link: { ios: 'link', material: 'link' },
  direct: { ios: 'bolt.fill', material: 'bolt' },
  relay: { ios: 'arrow.triangle.swap', material: 'alt-route' },
  wifi: { ios: 'wifi', material: 'wifi' },
  offline: { ios: 'wifi.slash', material: 'cloud-off' },
  speed: { ios: 'speedometer', material: 'speed' },
  // Remote apps
  apps: { ios: 'square.grid.2x2.fill', material: 'apps' },
  web: { ios: 'globe', material: 'language' },
  terminal: { ios: 'terminal', material: 'terminal' },
  router: { ios: 'wifi.router', material: 'router' },
  downloader: { ios: 'arrow.down.circle', material: 'downloading' },
  media: { ios: 'play.tv', material: 'live-tv' },
  networkFolder: { ios: 'externaldrive.connected.to.line.below', material: 'lan' },
  cloud: { ios: 'cloud', material: 'cloud-queue' },
  bucket: { ios: 'shippingbox', material: 'inventory-2' },
  // People and account
  person: { ios: 'person.fill', material: 'person' },
  people: { ios: 'person.2.fill', material: 'people' },
  invite: { ios: 'person.badge.plus', material: 'person-add-alt' },
  mail: { ios: 'envelope', material: 'mail-outline' },
  lock: { ios: 'lock.fill', material: 'lock' },
  key: { ios: 'key.fill', material: 'vpn-key' },
  shield: { ios: 'checkmark.shield.fill', material: 'verified-user' },
  notifications: { ios: 'bell.fill', material: 'notifications' },
  star: { ios: 'star.fill', material: 'star' },
  // Status
  info: { ios: 'info.circle', material: 'info-outline' },
  warning: { ios: 'exclamationmark.triangle', material: 'warning-amber' },
  error: { ios: 'exclamationmark.circle', material: 'error-outline' },
  success: { ios: 'checkmark.circle.fill', material: 'check-circle' },
  clock: { ios: 'clock', material: 'schedule' },
  blocked: { ios: 'nosign', material: 'block' },
} satisfies Record<string, IconGlyphs>;

export type IconName = keyof typeof iconGlyphs;

export interface GlyphProps {
  name: IconName;
  size: number;
  tint: string;
}
