import type { NodePlatform } from '@tuckloft/core/contract/models/storage-node';
import type { ClientPlatform } from '@tuckloft/core/contract/models/user';
import { useId, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Stop } from 'react-native-svg';
import { Desktop, Laptop, Nas, Phone, Tablet, type DrawingProps } from './DeviceDrawings';

type DevicePlatform = NodePlatform | ClientPlatform;
type Gradient = [start: string, end: string];

const SCREEN_OFF: Gradient = ['#5A5F68', '#3B3F46'];
const TABLET_NAME_PATTERN = /\b(ipad|pad|tab|tablet)\b/i;

const PICTURES: Record<DevicePlatform, [ComponentType<DrawingProps>, Gradient]> = {
  windows: [Desktop, ['#5CC8FA', '#2563D9']],
  macos: [Laptop, ['#C08CF5', '#5B54DE']],
  linux: [Laptop, ['#5FE0C9', '#0E7F8C']],
  nas: [Nas, ['#6BF0A2', '#22C26B']],
  android: [Phone, ['#9BE57A', '#18A374']],
  ios: [Phone, ['#FFB36B', '#EE4F83']],
  browser: [Desktop, ['#FFD36B', '#F2823C']],
  cli: [Laptop, ['#5FE0C9', '#0E7F8C']],
  other: [Tablet, ['#5CC8FA', '#2563D9']],
};

interface DevicePictureProps {
  device: { platform: DevicePlatform; name: string };
  size: number;
  /** Draws the screen and lights switched off. */
  isOff?: boolean;
}

export function DevicePicture({ device, size, isOff }: DevicePictureProps) {
  const gradientId = useId();
  const [platformDrawing, screenGradient] = PICTURES[device.platform];
  // A platform does not tell a tablet from a phone, but its name usually does.
  const isTablet = platformDrawing === Phone && TABLET_NAME_PATTERN.test(device.name);
  const Drawing = isTablet ? Tablet : platformDrawing;
  const [startColor, endColor] = isOff ? SCREEN_OFF : screenGradient;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 80 80" style={styles.picture}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={startColor} />
          <Stop offset="1" stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Drawing screenFill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({ picture: { flexShrink: 0 } });
