import { create as parseFont, type Font, type Glyph } from 'fontkit';
import { LRUCache } from 'lru-cache';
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
function fontIn(file: string, adapt = (font: Font) => font): PDFKit.Mixins.PDFFontSource {
  const read = () => parseFont(readFileSync(resolve(`@expo-google-fonts/${file}.ttf`)));
  // @ts-expect-error PDFKit takes a parsed font, but its types do not say so yet.
  const font: PDFKit.Mixins.PDFFontSource = fontsByFile.get(file) ?? adapt(read());
  fontsByFile.set(file, font);
  return font;
}

/** Letters set side by side, with the properties that PDFKit reads from a run of shaped text. */
class PlainRun {
  readonly positions;

  constructor(readonly glyphs: Glyph[]) {
    this.positions = glyphs.map(({ advanceWidth }) => ({
      xAdvance: advanceWidth,
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    }));
  }

  // PDFKit scales the positions before it reads this.
  get advanceWidth() {
    return this.positions.reduce((width, { xAdvance }) => width + xAdvance, 0);
  }
}

/** Shaping would take four fifths of a statement's time, and composed Latin text needs none. */
function withoutShaping(font: Font) {
  const glyphsOf = new LRUCache<string, Glyph[]>({
    max: 2_000,
    memoMethod: (text) => font.glyphsForString(text),
  });
  return Object.assign(font, { layout: (text: string) => new PlainRun(glyphsOf.memo(text)) });
}

export const interFont = (weight: string) =>
  fontIn(`inter/${weight}/Inter_${weight}`, withoutShaping);
export const notoFont = (name: string) =>
  fontIn(`noto-sans-${name.toLowerCase()}/400Regular/NotoSans${name}_400Regular`);
