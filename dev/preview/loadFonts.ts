import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import { Asset } from 'expo-asset';

const FONT_FILES = [
  { family: 'Noto Sans JP', weight: '400', module: NotoSansJP_400Regular },
  { family: 'Noto Sans JP', weight: '700', module: NotoSansJP_700Bold },
  { family: 'Inter', weight: '700', module: Inter_700Bold },
];

/** Registers the fonts under the families and weights that the phone build embeds. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    FONT_FILES.map(async ({ family, weight, module }) => {
      const fontFace = new FontFace(family, `url("${Asset.fromModule(module).uri}")`, { weight });
      document.fonts.add(await fontFace.load());
    }),
  );
}
