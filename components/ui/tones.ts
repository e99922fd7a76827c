import type { ColorName } from '@/constants/palettes';

export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'neutral';

export const TONE_COLORS: Record<Tone, Record<'content' | 'background' | 'border', ColorName>> = {
  primary: { content: 'primary', background: 'surfaceVariant', border: 'outline' },
  success: { content: 'success', background: 'successContainer', border: 'success' },
  warning: { content: 'warning', background: 'warningContainer', border: 'warning' },
  error: { content: 'error', background: 'errorContainer', border: 'errorOutline' },
  neutral: { content: 'textSecondary', background: 'surface', border: 'textSecondary' },
};
