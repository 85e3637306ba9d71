import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { iconGlyphs, type GlyphProps } from './icon-names';

export function Glyph({ name, size, tint }: GlyphProps) {
  return <MaterialIcons name={iconGlyphs[name].material} size={size} color={tint} />;
}
