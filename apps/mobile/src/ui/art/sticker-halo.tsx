import type { ReactNode } from 'react';

import { Halo } from './halo';
import { Sticker } from './sticker';
import type { StickerName } from './sticker-drawings';
import { useIsCompact, type Tone } from '../theme/theme';

const STICKER_SCALE = 0.58;

interface StickerHaloProps {
  name: StickerName;
  tone: Tone;
  /** The halo's diameter. The default suits an empty state. */
  size?: number;
}

export function StickerHalo({ name, tone, size }: StickerHaloProps): ReactNode {
  const defaultSize = useIsCompact() ? 116 : 180;
  const diameter = size ?? defaultSize;
  return (
    <Halo tone={tone} size={diameter}>
      <Sticker name={name} size={diameter * STICKER_SCALE} />
    </Halo>
  );
}
