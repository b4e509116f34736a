import type { Silhouette } from '@laneworth/core/vehicles';

export const SILHOUETTE_WIDTH = 120;
export const SILHOUETTE_HEIGHT = 52;

/** A side view that faces right and stands on the bottom edge. */
export interface SilhouetteShape {
  body: string;
  windows: string;
  /** The x coordinates of the rear and front axles. */
  axles: readonly [number, number];
  wheelRadius: number;
}

export const SILHOUETTE_SHAPES: Record<Silhouette, SilhouetteShape> = {
  sedan: {
    body: 'M4 40V32q0-4 4-4l14-1.5Q33 16.5 45 16h15q8 0 22 10.5 20 1.5 29 4.5 5 2 5 6v4q0 3-3 3H8q-4 0-4-4z',
    windows: 'M30 26.5Q38 19.5 46 19h6v7.5zM55 19h5q6 0 16 7.5H55z',
    axles: [27, 93],
    wheelRadius: 8,
  },
  coupe: {
    body: 'M5 40v-9q0-2.5 3-2.5h8Q34 18.5 47 18.5h7q8 0 21 9.5 25 1.5 36 5.5 5 2 5 5V42q0 3-3 3H10q-5 0-5-5z',
    windows: 'M28 27.5q7-4.5 14-5.5v5.5zM45 21.5h9q6 0 14.5 6.5L45 27.5z',
    axles: [27, 93],
    wheelRadius: 8.5,
  },
  hatchback: {
    body: 'M11 40v-9q0-2 2-4.5L21 17q1-1.5 4-1.5h33q9 0 23 11 15 1.5 23 4.5 5 2 5 6v4q0 3-3 3H15q-4 0-4-4z',
    windows: 'M23 26l6-7.5h19V26zM51 18.5h7q7 0 17 8L51 26z',
    axles: [29, 89],
    wheelRadius: 8,
  },
  wagon: {
    body: 'M4 40v-9q0-2 1.5-4L12 17.5q1-1.5 4-1.5h45q8 0 22 10.5 19 1.5 28 4.5 5 2 5 6v4q0 3-3 3H8q-4 0-4-4z',
    windows: 'M12 26.5l5-7.5h15v7.5zM35 19h18v7.5H35zM56 19h5q6 0 16 7.5H56z',
    axles: [27, 93],
    wheelRadius: 8,
  },
  convertible: {
    body: 'M5 40v-7q0-4 5-4.5l20-2q4 0 6 2.5h5l-1.5-6q0-2 2-2t2.5 2l2 6h25L60 20l2-2 16 10.5q23 1.5 33 5 5 2 5 5V42q0 3-3 3H10q-5 0-5-5z',
    windows: '',
    axles: [27, 93],
    wheelRadius: 8.5,
  },
  suv: {
    body: 'M5 38V25q0-2 1-4l5-10.5Q12 8 16 8h48q5 0 8 3l11 10q19 1 27 3.5 5 1.5 5 6V39q0 3-3 3H9q-4 0-4-4z',
    windows: 'M12 20.5l4-9h15v9zM34 11.5h18v9H34zM55 11.5h9q3.5 0 5.5 2l7.5 7H55z',
    axles: [28, 93],
    wheelRadius: 9.5,
  },
  twoDoorSuv: {
    body: 'M17 38v-4h-4q-2 0-2-2V20q0-2 2-2h4.5L19 9.5Q19.300 7 22 7h43q3 0 4 2.5L74 21l28 1.5q4 .3 4 4V35h3v6H20q-3 0-3-3z',
    windows: 'M23 20l1-9.5h19V20zM47 10.5h18l4 9.5H47z',
    axles: [34, 90],
    wheelRadius: 10,
  },
  minivan: {
    body: 'M4 39V27q0-3 1-5l4-9q1.5-3 6-3h48q8 0 14 4.5L92 25q13 2 19 5.5 5 2.5 5 7V41q0 3-3 3H9q-5 0-5-5z',
    windows: 'M10.5 23l4-9.5H32V23zM35 13.5h22v10L35 23zM60 13.5h3q7 0 12 3.5l10 7.5-25-1z',
    axles: [26, 94],
    wheelRadius: 8.5,
  },
  van: {
    body: 'M4 40V7q0-4 4-4h69q6 0 10 5l12 15q9 1.5 13 4 4 2 4 6v8q0 3-3 3H8q-4 0-4-4z',
    windows: 'M68 8h9q4 0 6.5 3L93 23H68zM62 8h1.5v29H62z',
    axles: [26, 95],
    wheelRadius: 8.5,
  },
  regularCab: {
    body: 'M5 38V24q0-2 2-2h45l1.5-11.5Q54 8 57 8h15q4 0 6.5 3l8 10 24 1.5q4.5 .5 4.5 5V38q0 3-3 3H8q-3 0-3-3z',
    windows: 'M57 20.5l1.200-9H72q2 0 3.5 2l5.5 7z',
    axles: [28, 96],
    wheelRadius: 9.5,
  },
  extendedCab: {
    body: 'M2 38V24q0-2 2-2h40l1.5-11.5Q46 8 49 8h26q4 0 6.5 3l8 10 24 1.5q4.5 .5 4.5 5V38q0 3-3 3H5q-3 0-3-3z',
    windows: 'M49 20.5l1.200-9H58v9zM61 11.5h14q2 0 3.5 2l5.5 7H61z',
    axles: [25, 99],
    wheelRadius: 9.5,
  },
  crewCab: {
    body: 'M2 38V24q0-2 2-2h31l1.5-11.5Q37 8 40 8h35q4 0 6.5 3l8 10 24 1.5q4.5 .5 4.5 5V38q0 3-3 3H5q-3 0-3-3z',
    windows: 'M40 20.5l1.200-9H58v9zM61 11.5h14q2 0 3.5 2l5.5 7H61z',
    axles: [24, 99],
    wheelRadius: 9.5,
  },
};
