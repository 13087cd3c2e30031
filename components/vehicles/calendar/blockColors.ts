import type { ColorToken } from '@/constants/theme';

export const BLOCK_COLORS = {
  selected: { label: 'onPrimary', fill: 'primary', border: 'primary' },
  approved: { label: 'primaryText', fill: 'primaryContainer', border: 'primary' },
  completed: { label: 'textSecondary', fill: 'surface', border: 'controlBorder' },
} as const satisfies Record<string, Record<'label' | 'fill' | 'border', ColorToken>>;
