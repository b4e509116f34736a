import { getSilhouette, type VehicleClass } from '@laneworth/core/vehicles';
import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import {
  SILHOUETTE_HEIGHT,
  SILHOUETTE_SHAPES,
  SILHOUETTE_WIDTH,
  type SilhouetteShape,
} from '../../constants/silhouettes';
import { usePalette } from '../../hooks/use-theme';

const WHEEL_ARCH_WIDTH = 2;
const HUB_RADIUS = 2.5;

interface VehicleSilhouetteProps {
  bodyStyle: string;
  vehicleClass: VehicleClass;
  width?: number;
}

function drawCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}

function drawWheels({ axles, wheelRadius }: SilhouetteShape): string {
  const radius = wheelRadius + WHEEL_ARCH_WIDTH / 2;
  const y = SILHOUETTE_HEIGHT - radius;
  return axles.map((x) => drawCircle(x, y, radius) + drawCircle(x, y, HUB_RADIUS)).join('');
}

/** Drawn for a card background, whose color forms the wheel arches. */
export const VehicleSilhouette = memo(function VehicleSilhouette({
  bodyStyle,
  vehicleClass,
  width = 60,
}: VehicleSilhouetteProps): ReactNode {
  const palette = usePalette();
  const shape = SILHOUETTE_SHAPES[getSilhouette({ bodyStyle, class: vehicleClass })];
  return (
    <Svg
      width={width}
      height={(width * SILHOUETTE_HEIGHT) / SILHOUETTE_WIDTH}
      viewBox={`0 0 ${SILHOUETTE_WIDTH} ${SILHOUETTE_HEIGHT}`}
      aria-hidden
    >
      <Path d={shape.body + shape.windows} fill={palette.accentFill} fillRule="evenodd" />
      <Path
        d={drawWheels(shape)}
        fill={palette.text}
        fillRule="evenodd"
        stroke={palette.card}
        strokeWidth={WHEEL_ARCH_WIDTH}
      />
    </Svg>
  );
});
