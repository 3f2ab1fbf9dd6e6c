import { TextInput, View } from 'react-native';

import { getText } from '@/lib/i18n';
import { FONTS } from '@/lib/theme/tokens';
import { IsOnHeaderContext, useColors } from '@/lib/theme/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const colors = useColors();
  return (
    <IsOnHeaderContext value={false}>
      <View className="min-h-12 flex-row items-center gap-2 rounded-button border border-border bg-card pl-3.5">
        <Icon name="search" size={18} />
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.secondary}
          value={value}
          onChangeText={onChange}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={100}
          maxFontSizeMultiplier={2}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: 44,
            outlineWidth: 0,
            color: colors.text,
            fontFamily: FONTS.regular,
            fontSize: 16,
          }}
        />
        {value !== '' && <IconButton icon="close" label={getText('ui.actions.clear')} onPress={() => onChange('')} />}
      </View>
    </IsOnHeaderContext>
  );
}
