import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

/** A weight is chosen by its file, since a bold style on a regular file is faked or ignored. */
export const FONT_FILES = {
  Body: DMSans_400Regular,
  BodyBold: DMSans_700Bold,
  Heading: Nunito_800ExtraBold,
  ...Ionicons.font,
};
