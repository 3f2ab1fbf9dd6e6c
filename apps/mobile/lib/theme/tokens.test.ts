import { ACCENTS, COLORS } from './tokens';

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio([foreground, background]: readonly [string, string]): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'] as const)('every %s text color has AA contrast on its surfaces', (scheme) => {
  const colors = COLORS[scheme];
  const pairs = [
    ...[colors.background, colors.card, colors.muted].flatMap((surface) =>
      [colors.text, colors.secondary, colors.danger].map((text) => [text, surface] as const),
    ),
    ...(['success', 'warning', 'danger', 'info'] as const).map(
      (tone) => [colors[tone], colors[`${tone}Fill`]] as const,
    ),
    ...Object.values(ACCENTS[scheme]).flatMap((accent) => [
      [colors.onHeader, accent.header] as const,
      [accent.accent, colors.background] as const,
      [accent.accent, colors.card] as const,
      [accent.onAccent, accent.accent] as const,
      [accent.onAccentFill, accent.accentFill] as const,
    ]),
  ];

  expect(pairs.filter((pair) => getContrastRatio(pair) < 4.5)).toEqual([]);
});
