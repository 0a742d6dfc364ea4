@font-face {
  font-family: 'Inter';
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: 'Inter';
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
  font-family: 'Lora';
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf');
}

@font-face {
  font-family: 'Lora';
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/lora/600SemiBold/Lora_600SemiBold.ttf');
}

@font-face {
  font-family: 'Amiri Quran';
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/amiri-quran/400Regular/AmiriQuran_400Regular.ttf');
}

@font-face {
  font-family: 'Noto Nastaliq Urdu';
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/noto-nastaliq-urdu/400Regular/NotoNastaliqUrdu_400Regular.ttf');
}

@font-face {
  font-family: 'Vazirmatn';
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/vazirmatn/400Regular/Vazirmatn_400Regular.ttf');
  unicode-range: U+0600-06FF, U+0750-077F, U+08A0-08FF, U+200C-200F, U+FB50-FDFF, U+FE70-FEFF;
}

@font-face {
  font-family: 'Noto Sans Bengali';
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/noto-sans-bengali/400Regular/NotoSansBengali_400Regular.ttf');
  unicode-range: U+0964-09FF, U+200C-200D;
}
