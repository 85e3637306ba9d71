import type { Category } from '@tuckloft/core/contract/models/file-entry';
import { splitExtension } from '@tuckloft/core/rules/paths';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Icon } from '../../../kit/Icon';
import { Text } from '../../../kit/Text';
import { categoryColors, type ColorRole } from '../../../theme/colors';
import { fontFamilies } from '../../../theme/typography';
import { useColors } from '../../../theme/use-colors';

const FOLDER_COLORS = { back: '#3FA89E', sheet: '#F4FBFA', front: '#6CCBC1' };
const MAX_LABEL_LENGTH = 4;
/** Formats that people recognize by colour. Others take the colour of their category. */
const FORMAT_COLORS: Partial<Record<string, ColorRole>> = {
  PDF: 'danger',
  XLS: 'good',
  XLSX: 'good',
  CSV: 'good',
  TXT: 'outline',
  MD: 'outline',
};

export const FolderArtwork = memo(function FolderArtwork({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Path
        d="M1 8.5A3.5 3.5 0 0 1 4.5 5h9.1c.9 0 1.8.4 2.5 1l1.6 1.6c.6.6 1.5.9 2.4.9h15.4A3.5 3.5 0 0 1 39 12v10H1z"
        fill={FOLDER_COLORS.back}
      />
      <Rect x={3.5} y={11} width={33} height={8} rx={1.2} fill={FOLDER_COLORS.sheet} />
      <Rect x={1} y={12.8} width={38} height={22.2} rx={3.5} fill={FOLDER_COLORS.front} />
    </Svg>
  );
});

const PageOutline = memo(function PageOutline(props: { size: number; lineColor: string | null }) {
  const colors = useColors();
  const outline = { stroke: colors.hairline, strokeWidth: 40 / props.size };
  return (
    <Svg width={props.size} height={props.size} viewBox="0 0 40 40">
      <Path
        d="M8.5 1.5H24L34.5 12v23.5a3 3 0 0 1-3 3h-23a3 3 0 0 1-3-3v-31a3 3 0 0 1 3-3z"
        fill={colors.raised}
        {...outline}
      />
      <Path
        d="M24 1.5V9a3 3 0 0 0 3 3h7.5z"
        fill={colors.surface}
        strokeLinejoin="round"
        {...outline}
      />
      {props.lineColor && (
        <Path
          d="M11.5 12.5h7M11.5 17h17M11.5 21.5h17"
          stroke={props.lineColor}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
});

interface FileArtworkProps {
  name: string;
  category: Category;
  size: number;
}

/** A page that shows the kind of media, or for other files lines of text and the extension. */
export function FileArtwork({ name, category, size }: FileArtworkProps) {
  const colors = useColors();
  const isMedia = category !== 'document' && category !== 'other';
  const label = splitExtension(name).extension.slice(1).toUpperCase();
  const formatColor = FORMAT_COLORS[label];
  const tint = formatColor ? colors[formatColor] : categoryColors[category];
  const labelStyle = { fontSize: size * 0.19, lineHeight: size * 0.26, marginTop: size * 0.54 };
  return (
    <View aria-hidden>
      <PageOutline size={size} lineColor={isMedia ? null : tint} />
      <View style={styles.face}>
        {isMedia ? (
          <View style={{ marginTop: size * 0.14 }}>
            <Icon name={category} size={size * 0.42} tint={tint} />
          </View>
        ) : (
          <Text color="muted" allowFontScaling={false} style={[styles.label, labelStyle]}>
            {label.length <= MAX_LABEL_LENGTH ? label : ''}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  label: { fontFamily: fontFamilies.bold, letterSpacing: 0 },
});
