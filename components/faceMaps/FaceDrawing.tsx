import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { CHART_COLORS } from '@/constants/faceMaps';
import { useTheme } from '@/contexts/ThemeContext';
import { FACE_CHART_LAYERS } from '@/data/faceChart';

/** The face without marks, in chart pixels, for use inside an `Svg`. */
export function FaceDrawing(): ReactElement {
  const { colors } = useTheme();
  const chartColors = { ...CHART_COLORS, headband: colors.outline };
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {FACE_CHART_LAYERS.map(({ name, path, fill, stroke, strokeWidth }) => (
        <Path
          key={name}
          d={path}
          fill={fill ? chartColors[fill] : 'none'}
          stroke={stroke ? chartColors[stroke] : 'none'}
          strokeWidth={strokeWidth}
        />
      ))}
    </G>
  );
}
