const fontUrls = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

const chineseUnicodeRange = 'U+2E80-9FFF, U+F900-FAFF, U+FE30-FE4F, U+FF00-FFEF, U+20000-3FFFF';
const regularChineseFonts = [
  'PingFangSC-Regular',
  'Noto Sans CJK SC',
  'NotoSansCJKsc-Regular',
  'Microsoft YaHei',
];
const boldChineseFonts = ['PingFangSC-Semibold', 'NotoSansCJKsc-Bold', 'Microsoft YaHei Bold'];

/** A phone falls back to its sans-serif font for Chinese; a browser may choose a serif one. */
function createChineseFallback(family: string): FontFace {
  const fontNames = family.endsWith('Bold')
    ? [...boldChineseFonts, ...regularChineseFonts]
    : regularChineseFonts;
  const source = fontNames.map((name) => `local("${name}")`).join(', ');
  return new FontFace(family, source, { unicodeRange: chineseUnicodeRange });
}

/** Registers each bundled font under its file name, as the native projects do. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(fontUrls).map(async ([path, url]) => {
      const family = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length);
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
      document.fonts.add(createChineseFallback(family));
    }),
  );
}
