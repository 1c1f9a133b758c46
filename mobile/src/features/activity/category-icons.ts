import type { Category } from '@family/core';
import type { IconName } from '../../ui/icon';

export const categoryIcons: Record<Category, IconName> = {
  groceries: 'purchase',
  health: 'health',
  eating_out: 'eating',
  transport: 'transport',
  travel: 'travel',
  bills: 'fee',
  education: 'school',
  cash: 'cash',
  gambling: 'gambling',
  money_transfer: 'send',
  shopping: 'shopping',
  other: 'card',
};
