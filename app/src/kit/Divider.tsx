import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/use-colors';

interface DividerProps {
  /** Distance from the leading edge, usually that of the text in the rows around it. */
  inset?: number;
}

export function Divider({ inset = 0 }: DividerProps) {
  const backgroundColor = useColors().hairline;
  return <View style={{ height: StyleSheet.hairlineWidth, marginStart: inset, backgroundColor }} />;
}
