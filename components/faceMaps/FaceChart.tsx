import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { FaceDrawing } from '@/components/faceMaps/FaceDrawing';
import { CHART_COLORS, CHART_HEIGHT, CHART_WIDTH } from '@/constants/faceMaps';
import { FONT_FAMILIES } from '@/constants/tokens';
import type { ThumbnailMark } from '@/lib/faceMaps/thumbnailMarks';
import { groupByKey } from '@/utils/arrays';

interface MarksProps {
  marks: readonly ThumbnailMark[];
  /** In chart pixels. */
  markRadius: number;
}

const OUTLINE_WIDTH = 4;

/** SVG path data for a circle, as two half arcs. */
function buildCirclePath({ x, y }: ThumbnailMark, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  const start = `M${Math.round(x * CHART_WIDTH) - radius} ${Math.round(y * CHART_HEIGHT)}`;
  return `${start}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** One path per colour, so that the number of native views does not grow with the marks. */
function PlainMarks({ marks, markRadius }: MarksProps): ReactElement[] {
  return [...groupByKey(marks, (mark) => mark.color)].map(([color, colorMarks]) => (
    <Path
      key={color}
      testID="chart-marks"
      d={colorMarks.map((mark) => buildCirclePath(mark, markRadius)).join('')}
      fill={color}
      stroke={CHART_COLORS.ink}
      strokeWidth={OUTLINE_WIDTH}
    />
  ));
}

function NumberedMarks({ marks, markRadius }: MarksProps): ReactElement[] {
  const fontSize = markRadius * 1.1;
  return marks.map(({ x, y, color }, index) => (
    <G key={index} transform={`translate(${x * CHART_WIDTH} ${y * CHART_HEIGHT})`}>
      <Circle r={markRadius} fill={color} stroke={CHART_COLORS.ink} strokeWidth={OUTLINE_WIDTH} />
      <SvgText
        // The baseline is half a digit's height below the centre.
        y={fontSize * 0.35}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.extraBold}
        fontSize={fontSize}
        fill={CHART_COLORS.ink}
      >
        {index + 1}
      </SvgText>
    </G>
  ));
}

/** A static chart that fills its parent, with the shoulders on the bottom edge. */
export function FaceChart({
  isNumbered = false,
  ...marksProps
}: MarksProps & { isNumbered?: boolean }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
      preserveAspectRatio="xMidYMax meet"
    >
      <FaceDrawing />
      {isNumbered ? <NumberedMarks {...marksProps} /> : <PlainMarks {...marksProps} />}
    </Svg>
  );
}
