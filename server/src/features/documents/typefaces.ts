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

export const interFile = (weight: string) =>
  resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);

export const notoFile = (name: string) =>
  resolve(
    `@expo-google-fonts/noto-sans-${name.toLowerCase()}/400Regular/NotoSans${name}_400Regular.ttf`,
  );
