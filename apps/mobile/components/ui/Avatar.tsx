import { View } from 'react-native';

import { getToneColors, useColors } from '@/lib/theme/useTheme';

import { Text } from './Text';

const TONES = ['danger', 'success', 'info', 'warning'] as const;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word = '') => [...word][0]?.toUpperCase()).join('');
}

/** Initials on a color that depends only on the name. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const colors = useColors();
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { text, fill } = getToneColors(TONES[hash % TONES.length] ?? 'info');

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[fill] }}
    >
      <Text weight="bold" color={text} allowFontScaling={false} style={{ fontSize: size * 0.35, lineHeight: size / 2 }}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
