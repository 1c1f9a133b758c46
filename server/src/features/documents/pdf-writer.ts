import PdfKit from 'pdfkit';
import { interFile, notoFile, splitByScript } from './typefaces';

// Text shaping takes five sixths of a receipt's time, and blocks card decisions meanwhile. Latin
// names are stored in composed form, so they do not need it.
// @ts-expect-error The types lack the object form, which is the only way to turn a feature off.
const features: PDFKit.Mixins.OpenTypeFeatures[] = Object.fromEntries(
  ['kern', 'mark', 'mkmk', 'calt', 'ccmp', 'locl', 'liga', 'frac', 'numr', 'dnom'].map((tag) => [
    tag,
    false,
  ]),
);

const MARGIN = 48;
const WIDTH = 612 - 2 * MARGIN;
const GAP = 6;
/** How far Inter's baseline lies below the top of its line, as a share of the type's size. */
const INTER_ASCENT = 0.96875;

const styles = {
  title: { font: 'strong', size: 22, colour: '#0E4D54' },
  heading: { font: 'strong', size: 12, colour: '#0E4D54' },
  strong: { font: 'strong', size: 9.5, colour: '#12262A' },
  body: { font: 'plain', size: 9.5, colour: '#12262A' },
  small: { font: 'plain', size: 8.5, colour: '#566669' },
};

type Style = keyof typeof styles;

export interface Column {
  /** The column's width, as a percentage of the line. */
  share: number;
  align?: 'right';
}

/** A cell's text, and a line in small print to go under it. */
export type Cell = string | [string, string];

/** A cell's texts without emoji, which the font would draw as boxes. */
const textsOf = (cell: Cell = '') =>
  [cell].flat().map((text) => text.replace(/\p{Emoji_Presentation}/gu, '').trim());

const boxOf = ({ share, align }: Column) => ({
  width: (WIDTH * share) / 100 - (align ? 0 : GAP),
  align,
  features,
});

const factColumns: Column[] = [{ share: 45 }, { share: 55, align: 'right' }];

/** Starts a PDF of letter-size pages, which is written from top to bottom. */
export function createPdfWriter(about: {
  title: string;
  language: string;
  dated: Date;
  mayBeLong?: boolean;
}) {
  const pdf = new PdfKit({
    size: 'LETTER',
    margin: MARGIN,
    lang: about.language,
    displayTitle: true,
    info: { Title: about.title, CreationDate: about.dated },
    // The layout cache is four times as fast, but holds every word of a statement in memory.
    fontLayoutCache: !about.mayBeLong,
  });
  // The fonts built into PDF have no ₱.
  pdf
    .registerFont('plain', interFile('400Regular'))
    .registerFont('strong', interFile('600SemiBold'));
  const pen = (style: Style) =>
    pdf.font(styles[style].font).fontSize(styles[style].size).fillColor(styles[style].colour);

  /** Draws text from a point, changing typeface wherever its script changes. */
  function draw(
    style: Style,
    text: string,
    [x, y]: [number, number],
    { width, align, lineGap }: { width: number; align?: 'right'; lineGap?: number },
  ) {
    const parts = splitByScript(text).map(({ part, noto }) => ({
      part,
      typeface: () => (noto ? pen(style).font(notoFile(noto)) : pen(style)),
      // Arabic and Devanagari letters join, so these parts keep the shaping that Latin goes without.
      shaping: { features: noto ? [] : features },
    }));
    // PDFKit would align each part by itself, on top of the others. So mixed text is indented instead.
    const spareWidth = () =>
      parts.reduce(
        (left, each) => left - each.typeface().widthOfString(each.part, each.shaping),
        width,
      );
    const placing =
      align && parts.length > 1 ? { indent: Math.max(spareWidth() - 1, 0) } : { align };
    // Each typeface would otherwise put its letters at a height of its own.
    const baseline = -INTER_ASCENT * styles[style].size;

    Object.assign(pdf, { x, y });
    for (const [index, { part, typeface, shaping }] of parts.entries()) {
      const continued = index < parts.length - 1;
      typeface().text(part, { width, lineGap, baseline, continued, ...placing, ...shaping });
    }
  }

  function fits(column: Column, cell?: Cell) {
    const [words = '', smallPrint = ''] = textsOf(cell);
    const height =
      pen('body').heightOfString(words, boxOf(column)) +
      pen('small').heightOfString(smallPrint, boxOf(column));
    return pdf.y + 2 * GAP + height < pdf.page.maxY();
  }

  function row(columns: Column[], cells: Cell[], style: Style = 'body') {
    const top = pdf.y + GAP;
    let [left, bottom] = [MARGIN, top];
    for (const [index, column] of columns.entries()) {
      const [words = '', smallPrint] = textsOf(cells[index]);
      draw(style, words, [left, top], boxOf(column));
      if (smallPrint) draw('small', smallPrint, [left, pdf.y], boxOf(column));
      left += (WIDTH * column.share) / 100;
      bottom = Math.max(bottom, pdf.y);
    }
    pdf.y = bottom + GAP;
    pdf
      .moveTo(MARGIN, pdf.y)
      .lineTo(MARGIN + WIDTH, pdf.y)
      .lineWidth(0.5)
      .stroke('#D9D6CE');
  }

  return {
    row,
    fact: (label: string, value: string, style?: Style) => row(factColumns, [label, value], style),
    write: (style: Style, words: string) =>
      draw(style, words, [MARGIN, pdf.y + GAP], { width: WIDTH, lineGap: 1.5 }),
    skip: () => void (pdf.y += 2 * GAP),
    newPage: () => void pdf.addPage(),
    // Measuring is slow, so skip it in the top two thirds of the page, where any row fits.
    hasRoomFor: (columns: Column[], cells: Cell[]) =>
      pdf.y < (pdf.page.maxY() * 2) / 3 ||
      columns.every((column, index) => fits(column, cells[index])),
    /** Returns the bytes that were written since the last call. */
    take: (): Buffer => pdf.read() ?? Buffer.alloc(0),
    finish(): AsyncIterable<Buffer | string> {
      pdf.end();
      return pdf;
    },
  };
}

export type PdfWriter = ReturnType<typeof createPdfWriter>;
