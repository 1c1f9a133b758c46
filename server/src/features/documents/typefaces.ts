import { create as parseFont, registerShaper } from 'fontkit';
import { DefaultShaper } from 'fontkit/shapers/DefaultShaper';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

/** The scripts that our main font, Inter, lacks. Each uses the Noto Sans font of that name. */
const notoScripts = {
  SC: String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Bopomofo}\u3001-\u303F\u30FB\u30FC\uFF61-\uFF9F`,
  KR: String.raw`\p{sc=Hangul}`,
  Arabic: String.raw`\p{scx=Arabic}`,
  Hebrew: String.raw`\p{sc=Hebrew}`,
  Devanagari: String.raw`\p{scx=Devanagari}`,
  Thai: String.raw`\p{sc=Thai}`,
};

const runOfOneScript = new RegExp(
  Object.entries(notoScripts)
    .map(([name, letters]) => `(?<${name}>[${letters}]+(?: [${letters}]+)*)`)
    .concat(`[^${Object.values(notoScripts).join('')}]+`)
    .join('|'),
  'gu',
);

/** Splits text where its script changes. `noto` names the typeface of a part that Inter cannot draw. */
export const splitByScript = (text: string) =>
  Array.from(text.matchAll(runOfOneScript), ({ 0: part, groups = {} }) => ({
    part,
    noto: Object.keys(groups).find((name) => groups[name]),
  }));

const { resolve } = createRequire(import.meta.url);

const fontsByFile = new Map<string, PDFKit.Mixins.PDFFontSource>();

/** Parsing a font takes longer than writing a receipt, so all documents share one copy. */
function fontIn(file: string): PDFKit.Mixins.PDFFontSource {
  // @ts-expect-error PDFKit takes a parsed font, but its types do not say so yet.
  const font: PDFKit.Mixins.PDFFontSource =
    fontsByFile.get(file) ?? parseFont(readFileSync(resolve(`@expo-google-fonts/${file}.ttf`)));
  fontsByFile.set(file, font);
  return font;
}

export const interFont = (weight: string) => fontIn(`inter/${weight}/Inter_${weight}`);
export const notoFont = (name: string) =>
  fontIn(`noto-sans-${name.toLowerCase()}/400Regular/NotoSans${name}_400Regular`);

/** Kerning and ligatures would take most of a document's time. Latin text is stored composed, so it needs no shaping. */
class PlainShaper extends DefaultShaper {
  static plan() {}
}
registerShaper(PlainShaper, ['latn', 'DFLT']);
