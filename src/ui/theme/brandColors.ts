const LIGHT_GLYPH = '#FFFFFF';
const DARK_GLYPH = '#10201C';
const LIGHT_OUTLINE = 'rgba(255, 255, 255, 0.18)';
const DARK_OUTLINE = 'rgba(0, 0, 0, 0.1)';
/** Up to this luminance, white has the contrast of 3 that WCAG requires of a graphic. */
const MAX_LUMINANCE_FOR_LIGHT_GLYPH = 0.3;

/**
 * Returns the colours that contrast with `brandColor` (`#RRGGBB`). The outline separates a black tile from a
 * dark card, and a white tile from a light one.
 */
export function getBrandTileColors(brandColor: string): { glyph: string; outline: string } {
  return getRelativeLuminance(brandColor) <= MAX_LUMINANCE_FOR_LIGHT_GLYPH
    ? { glyph: LIGHT_GLYPH, outline: LIGHT_OUTLINE }
    : { glyph: DARK_GLYPH, outline: DARK_OUTLINE };
}

/** Implements the definition in WCAG 2. */
function getRelativeLuminance(color: string): number {
  const getLinearChannel = (offset: number): number => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}
