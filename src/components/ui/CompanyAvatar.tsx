import { StyleSheet, View } from 'react-native';

import { getToneFill, radii, sizes, type Tone } from '@/constants/theme';

import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['accent', 'blue', 'gold', 'pink', 'green'];

function getInitials(name: string): string {
  const [firstWord = '', secondWord = ''] = name.match(/[\p{L}\p{N}]+/gu) ?? [];
  return (firstWord.charAt(0) + secondWord.charAt(0)).toUpperCase();
}

/** A company's initials, in a tone derived from them so that it is the same on every screen. */
export function CompanyAvatar({ name }: { name: string }) {
  const initials = getInitials(name);
  const characterSum = [...initials].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = AVATAR_TONES[characterSum % AVATAR_TONES.length] ?? 'accent';
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: getToneFill(tone) }]}>
      <Text variant="label" tone={tone} allowFontScaling={false}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.iconDisc,
    height: sizes.iconDisc,
    borderRadius: radii.inset,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
