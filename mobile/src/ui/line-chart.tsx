import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { useContentWidth } from './layout';
import { useColours } from './theme';

const HEIGHT = 130;
const MARGIN = 8;
const CARD_PADDING = 16;

/** A line through `points`, inside a card. `x` runs from 0 to 1. The text beside it must give its figures. */
export function LineChart({ points }: { points: { x: number; y: number }[] }) {
  const { brand, line } = useColours();
  const width = useContentWidth() - 2 * CARD_PADDING;
  const [low, high] = [
    Math.min(...points.map(({ y }) => y)),
    Math.max(...points.map(({ y }) => y)),
  ];
  const placed = points.map(({ x, y }) => ({
    cx: MARGIN + x * (width - 2 * MARGIN),
    cy: MARGIN + (high === low ? 0.5 : (high - y) / (high - low)) * (HEIGHT - 2 * MARGIN),
  }));
  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT}>
        {[MARGIN, HEIGHT / 2, HEIGHT - MARGIN].map((y) => (
          <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={line} />
        ))}
        <Polyline
          points={placed.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
          fill="none"
          stroke={brand}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {placed.map((point, index) => (
          <Circle
            key={point.cx}
            {...point}
            r={index === placed.length - 1 ? 5 : 2.5}
            fill={brand}
          />
        ))}
      </Svg>
    </View>
  );
}
