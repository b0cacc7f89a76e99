// The package index would bundle all ten font files; these imports bundle two.
import { CormorantGaramond_500Medium } from '@expo-google-fonts/cormorant-garamond/500Medium';
import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const fontSources = {
  CormorantGaramond_500Medium,
  CormorantGaramond_600SemiBold,
  ...Ionicons.font,
};
