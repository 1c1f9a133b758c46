import { useContentWidth } from './layout';
import { LARGE_TYPE_SCALE, Text, type } from './text';
import { useTextScale } from './text-scale';

const largestFirst = ['giant', 'balance', 'amount', 'title', 'large', 'heading'] as const;
const ems = { digit: 0.67, mark: 0.32, letter: 0.82 };

function emsOf(character: string) {
  if (/[.,\s]/.test(character)) return ems.mark;
  return /[A-Z]/.test(character) ? ems.letter : ems.digit;
}

/** The largest text style that fits an amount on one line, since a wrapped one is misread. */
export function useTextStyleThatFits(
  amount: string,
  { largest, roomBeside = 0 }: { largest: (typeof largestFirst)[number]; roomBeside?: number },
) {
  const room = useContentWidth() - roomBeside;
  const scale = Math.min(useTextScale(), LARGE_TYPE_SCALE);
  const length = amount.split('').reduce((sum, character) => sum + emsOf(character), 0);
  const kinds = largestFirst.slice(largestFirst.indexOf(largest));
  return kinds.find((kind) => length * type[kind].fontSize * scale <= room) ?? 'heading';
}

export function LargeAmount({ struck, children }: { struck?: boolean; children: string }) {
  const kind = useTextStyleThatFits(children, { largest: 'amount' });
  return (
    <Text
      kind={kind}
      maxFontSizeMultiplier={LARGE_TYPE_SCALE}
      align="center"
      figures
      struck={struck}
    >
      {children}
    </Text>
  );
}
