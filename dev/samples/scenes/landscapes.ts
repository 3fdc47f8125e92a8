import { SCENE_LAYERS } from '@/constants/scenes';

import { type Scene, scrollLeft, swayLayer } from '../animation';

const { canyon, meadow, pier } = SCENE_LAYERS;

export const canyonScene: Scene = [
  { markup: canyon.sky },
  scrollLeft(canyon.buttes + canyon.ground, 1),
  scrollLeft(canyon.road, 2),
  swayLayer(canyon.van, 36, 0, 1),
  scrollLeft(canyon.foreground, 3),
];

export const meadowScene: Scene = [
  { markup: meadow.sky + meadow.hills },
  swayLayer(meadow.clouds, 36, 0, 1),
  swayLayer(meadow.flowers, 7, 0, 3),
  swayLayer(meadow.butterfly, 90, 30, 1),
];

export const pierScene: Scene = [
  { markup: pier.sky },
  swayLayer(pier.clouds, 30, 0, 1),
  scrollLeft(pier.ripples, 1),
  swayLayer(pier.reflection, 6, 0, 3),
  swayLayer(pier.boat, 34, 2, 1),
  { markup: pier.deck },
];
