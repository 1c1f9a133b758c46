import PdfKit from 'pdfkit';
import { interFont, notoFont, splitByScript } from './typefaces';

// Without `features`, PDFKit lays out each word by itself, which puts right-to-left words out of order, and
// keeps every word in memory.
const features: PDFKit.Mixins.OpenTypeFeatures[] = [];

const MARGIN = 48;
const WIDTH = 612 - 2 * MARGIN;
const GAP = 6;
/** How far Inter's baseline lies below the top of its line, as a share of the type's size. */
const INTER_ASCENT = 0.96875;

const styles = {
  title: { weight: '600SemiBold', size: 22, colour: '#0E4D54' },
  heading: { weight: '600SemiBold', size: 12, colour: '#0E4D54' },
  strong: { weight: '600SemiBold', size: 9.5, colour: '#12262A' },
  body: { weight: '400Regular', size: 9.5, colour: '#12262A' },
  small: { weight: '400Regular', size: 8.5, colour: '#566669' },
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
export function createPdfWriter(about: { title: string; language: string; dated: Date }) {
  const pdf = new PdfKit({
    size: 'LETTER',
    margin: MARGIN,
    lang: about.language,
    displayTitle: true,
    info: { Title: about.title, CreationDate: about.dated },
    // The fonts built into PDF have no ₱, so none of them is loaded.
    font: '',
  });
  const pen = (style: Style) =>
    pdf
      .font(interFont(styles[style].weight))
      .fontSize(styles[style].size)
      .fillColor(styles[style].colour);

  /** Draws text from a point, changing typeface wherever its script changes. */
  function draw(
    style: Style,
    text: string,
    [x, y]: [number, number],
    { width, align, lineGap }: { width: number; align?: 'right'; lineGap?: number },
  ) {
    const parts = splitByScript(text).map(({ part, noto }) => ({
      part,
      typeface: () => (noto ? pen(style).font(notoFont(noto)) : pen(style)),
    }));
    // PDFKit would align each part by itself, on top of the others. So mixed text is indented instead.
    const spareWidth = () =>
      parts.reduce(
        (left, each) => left - each.typeface().widthOfString(each.part, { features }),
        width,
      );
    const placing =
      align && parts.length > 1 ? { indent: Math.max(spareWidth() - 1, 0) } : { align };
    // Each typeface would otherwise put its letters at a height of its own.
    const baseline = -INTER_ASCENT * styles[style].size;

    Object.assign(pdf, { x, y });
    for (const [index, { part, typeface }] of parts.entries()) {
      const continued = index < parts.length - 1;
      typeface().text(part, { width, lineGap, baseline, continued, features, ...placing });
    }
  }

  function fits(column: Column, cell?: Cell) {
    const [words = '', smallPrint = ''] = textsOf(cell);
    // Measuring is slow, so skip it if the cell would fit even with the widest letters and half of each line empty.
    const { size } = styles.body;
    const mostLines = 3 + (2 * size * (words.length + smallPrint.length)) / boxOf(column).width;
    if (pdf.y + 2 * GAP + mostLines * 1.5 * size < pdf.page.maxY()) return true;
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

    hasRoomFor: (columns: Column[], cells: Cell[]) =>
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
