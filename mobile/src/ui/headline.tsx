import { Badge } from './badge';
import type { IconName } from './icon';
import { LargeAmount } from './large-amount';
import { Column } from './layout';
import { Text } from './text';
import type { Tone } from './theme';

interface HeadlineProps {
  icon: IconName;
  tone: Tone;
  amount: string;
  /** Strikes the amount through, for money that did not move after all. */
  struck?: boolean;
  children: string;
}

export function Headline({ icon, tone, amount, struck, children }: HeadlineProps) {
  return (
    <Column centred gap="tight" role="status">
      <Badge size="large" icon={icon} tone={tone} />
      <LargeAmount struck={struck}>{amount}</LargeAmount>
      <Text colour="soft" align="center">
        {children}
      </Text>
    </Column>
  );
}
