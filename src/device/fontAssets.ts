import interRegular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import interItalic from '@expo-google-fonts/inter/400Regular_Italic/Inter_400Regular_Italic.ttf';
import interBold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import interBoldItalic from '@expo-google-fonts/inter/700Bold_Italic/Inter_700Bold_Italic.ttf';
import notoEmojiRegular from '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf';
import notoSansRegular from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf';
import notoSansArabicRegular from '@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf';
import notoSansArabicBold from '@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf';
import notoSansDevanagariRegular from '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf';
import notoSansDevanagariBold from '@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf';
import notoSansHebrewRegular from '@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf';
import notoSansHebrewBold from '@expo-google-fonts/noto-sans-hebrew/700Bold/NotoSansHebrew_700Bold.ttf';
import notoSansThaiRegular from '@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf';
import notoSansThaiBold from '@expo-google-fonts/noto-sans-thai/700Bold/NotoSansThai_700Bold.ttf';
import notoSansJPRegular from '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf';
import notoSansKRRegular from '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf';
import notoSansMathRegular from '@expo-google-fonts/noto-sans-math/400Regular/NotoSansMath_400Regular.ttf';
import notoSansSymbols2Regular from '@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf';
import notoSansSCRegular from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
import { Asset } from 'expo-asset';

import type { FontName } from '../services/assetLoader';

// A font package's index would bundle every weight, so the files are imported one by one.
const FONT_MODULE_IDS: Record<FontName, number> = {
  'Inter-Regular': interRegular,
  'Inter-Italic': interItalic,
  'Inter-Bold': interBold,
  'Inter-BoldItalic': interBoldItalic,
  'NotoEmoji-Regular': notoEmojiRegular,
  'NotoSans-Regular': notoSansRegular,
  'NotoSansArabic-Regular': notoSansArabicRegular,
  'NotoSansArabic-Bold': notoSansArabicBold,
  'NotoSansDevanagari-Regular': notoSansDevanagariRegular,
  'NotoSansDevanagari-Bold': notoSansDevanagariBold,
  'NotoSansHebrew-Regular': notoSansHebrewRegular,
  'NotoSansHebrew-Bold': notoSansHebrewBold,
  'NotoSansMath-Regular': notoSansMathRegular,
  'NotoSansSymbols2-Regular': notoSansSymbols2Regular,
  'NotoSansThai-Regular': notoSansThaiRegular,
  'NotoSansThai-Bold': notoSansThaiBold,
  'NotoSansJP-Regular': notoSansJPRegular,
  'NotoSansKR-Regular': notoSansKRRegular,
  'NotoSansSC-Regular': notoSansSCRegular,
};

export function getFontAsset(name: FontName): Asset {
  return Asset.fromModule(FONT_MODULE_IDS[name]);
}
