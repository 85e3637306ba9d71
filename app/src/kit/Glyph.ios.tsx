import { SymbolView } from 'expo-symbols';
import { iconGlyphs, type GlyphProps } from './icon-names';

/** SF Symbols fill their frame, while Material icons include a margin of 2 in 24. */
const OPTICAL_SCALE = 20 / 24;

export function Glyph({ name, size, tint }: GlyphProps) {
  return <SymbolView name={iconGlyphs[name].ios} size={size * OPTICAL_SCALE} tintColor={tint} />;
}
