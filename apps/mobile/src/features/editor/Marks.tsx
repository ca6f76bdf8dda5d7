import { valueOf } from '@wireless-printing/core/editing/places';
import { inkPath } from '@wireless-printing/core/editing/strokes';
import { BASELINE, BLACK, isRightToLeft, LINE_HEIGHT, linesOf } from '@wireless-printing/core/editing/text';
import { INKS } from '@wireless-printing/core/editing/marks';
import type { Place } from '@wireless-printing/core/engine/edit';
import type { Annotation, Edits, Rect } from '@wireless-printing/core/model/annotation';
import { memo } from 'react';
import { Circle, G, Path, Rect as Box, Text } from 'react-native-svg';

// These lie on paper, which is white in both themes.
export const PAPER = '#ffffff';
export const GUIDE = INKS.blue;

export const boxOf = ({ x, y, w, h }: Rect) => ({ x, y, width: w, height: h });

function Lines({ text, rect, size, colour }: { text: string; rect: Rect; size: number; colour: string }) {
  return linesOf(text).map((line, index) => (
    <Text
      key={index}
      x={isRightToLeft(line) ? rect.x + rect.w : rect.x}
      y={rect.y + (index * LINE_HEIGHT + BASELINE) * size}
      textAnchor={isRightToLeft(line) ? 'end' : 'start'}
      fontFamily="Helvetica"
      fontSize={size}
      fill={colour}
    >
      {line}
    </Text>
  ));
}

export const Mark = memo(function Mark({ mark }: { mark: Annotation }) {
  const { rect } = mark;
  switch (mark.kind) {
    case 'signature': {
      const { svgPath, width, height, colour } = mark.payload;
      return (
        <Path
          d={svgPath}
          fill={colour}
          transform={`translate(${rect.x} ${rect.y}) scale(${rect.w / width} ${rect.h / height})`}
        />
      );
    }
    case 'ink': {
      const { points, colour, lineWidth } = mark.payload;
      return (
        <Path
          d={inkPath(points, rect)}
          fill="none"
          stroke={colour}
          strokeWidth={lineWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
    }
    case 'text':
      return (
        <Lines
          text={mark.payload.text}
          rect={rect}
          size={mark.payload.fontSize}
          colour={mark.payload.colour}
        />
      );
    case 'area':
      return <Box {...boxOf(rect)} fill={GUIDE} fillOpacity={0.08} stroke={GUIDE} strokeDasharray="3 2" />;
    case 'redaction':
      return <Box {...boxOf(rect)} fill={BLACK} />;
  }
});

/** A tinted place, with any value that has been given to it since the last save. */
export function PlaceView({ place, edits }: { place: Place; edits: Edits }) {
  const { rect, field, kind } = place;
  const changed = field && Object.hasOwn(edits.values, field.name);
  const value = valueOf(place, edits);
  const isButton = kind === 'tick' || kind === 'radio';
  const size = Math.min(12, rect.h / LINE_HEIGHT);
  const text = value
    .map((entry) => field?.options.find((option) => option.value === entry)?.label ?? entry)
    .join('\n');
  const top = field?.multiple ? 2 : (rect.h - size * LINE_HEIGHT) / 2;
  return (
    <G>
      {changed && <Box {...boxOf(rect)} fill={PAPER} />}
      <Box {...boxOf(rect)} fill={GUIDE} fillOpacity={0.12} rx={2} />
      {changed && isButton && value[0] === field.options[0]?.value && (
        <Circle
          cx={rect.x + rect.w / 2}
          cy={rect.y + rect.h / 2}
          r={Math.min(rect.w, rect.h) / 3.5}
          fill={BLACK}
        />
      )}
      {changed && !isButton && (
        <Lines
          text={text}
          rect={{ ...rect, x: rect.x + 2, y: rect.y + top, w: rect.w - 4 }}
          size={size}
          colour={BLACK}
        />
      )}
    </G>
  );
}
