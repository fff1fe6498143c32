import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Nunito_600SemiBold,
  Nunito_700Bold,
  ...Ionicons.font,
};
