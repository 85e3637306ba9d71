import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme/use-colors';
import { MARK_PATHS } from './mark-paths';

interface MarkProps {
  size: number;
}

export function Mark({ size }: MarkProps) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {MARK_PATHS.map((path) => (
        <Path key={path} d={path} fill={colors.accent} fillRule="evenodd" />
      ))}
    </Svg>
  );
}
