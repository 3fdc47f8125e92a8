import {
  drawBird,
  drawCircle,
  drawCloud,
  drawGlow,
  drawGradient,
  drawLine,
  drawPath,
  drawPine,
  drawStars,
  placeShape,
  scatterShapes,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from './sceneShapes';

function drawCactus(x: number, y: number, scale: number, color: string): string {
  const markup =
    drawLine('M0 0v-52', color, 10) + drawLine('M0-18h-9q-6 0-6-6v-13M0-26h9q6 0 6-6v-12', color, 7);
  return placeShape(markup, x, y, scale);
}

function drawFlower(x: number, y: number, scale: number, petalColor: string, centerColor: string): string {
  const petals = [0, 60, 120].map(
    (angle) => `<ellipse rx="13" ry="5.2" fill="${petalColor}" transform="rotate(${angle + x})"/>`,
  );
  const stem =
    drawLine('M0 0q-6 30 2 90', '#17663F', 2.4) + drawPath('M-2 38q4-16 19-16q-3 15-19 16z', '#1F8A4C');
  return placeShape(stem + petals.join('') + drawCircle(0, 0, 4.4, centerColor), x, y, scale);
}

const VAN =
  drawPath('M-50-46h72q8-1 9-5h-84q0 4 3 5z', '#FFD166') +
  drawPath('M-56-22v-12q0-10 10-10h80q9 0 13 9l7 13z', '#FFF6E5') +
  drawPath('M-56-23h110q3 8 2 21q0 3-4 3h-104q-4 0-4-4z', '#0A9BD6') +
  drawPath('M-49-38h19v12h-19zM-26-38h19v12h-19zM-3-38h19v12h-19zM21-38h13q5 0 8 5l3 7h-24z', '#3B1F4F') +
  drawCircle(52, -14, 3.2, '#FFF1B8') +
  [-32, 32].map((x) => drawCircle(x, 1, 10.5, '#1C1030') + drawCircle(x, 1, 4.6, '#FFF6E5')).join('');

const canyon = {
  sky:
    drawGradient('canyonSky', 'M0 0H640V270H0z', ['#5B3FB5', '#D9559B', '#FF8F5E', '#FFD98A']) +
    drawGlow(404, 176, 44, '#FFF3C4') +
    drawLine('M70 62h96M120 76h92M470 58h84M438 72h70M250 118h70', '#FFC2B0', 7, 0.5) +
    drawBird(300, 70, 1, '#4A2370') +
    drawBird(324, 84, 0.7, '#4A2370') +
    drawPath(
      'M0 226l30-8l12-22h62l10 20l70 14l60-6l10-16h44l12 18l150 2l26-10l10-30h58l12 28l74 14V290H0z',
      '#F0806B',
    ),
  buttes:
    drawGradient(
      'canyonButtes',
      'M0 262l26-12l30-36l6-84l10-8h54l8 10l4 50h8l3-44h11l6 76l42 38l60 14l150 2l48-20l18-24l4-62h12l4 28h6l4-44l8-6h40l7 8l5 76l30 26l36 12V300H0z',
      ['#C2405A', '#9A2F5C'],
    ) +
    drawPath(
      'M108 122h18l8 10l4 50l-4 34l34 40l-44-26l-12-22zM544 140h18l7 8l5 76l30 26l-42-12l-14-18z',
      '#FF9A6B',
      0.55,
    ) +
    drawLine('M66 158h38M64 184h30M62 206h44M524 176h24M494 208h50', '#7D2456', 2, 0.5),
  ground:
    drawGradient('canyonGround', 'M0 268q80-12 160-2t160 0t160 0t160 2V360H0z', ['#E8693F', '#A8324A']) +
    drawCactus(228, 284, 0.7, '#5A1F4D') +
    drawCactus(452, 280, 0.45, '#6E2450') +
    drawCactus(40, 282, 0.5, '#6E2450'),
  road:
    drawPath('M0 296H640V332H0z', '#3B1F4F') +
    drawLine([16, 96, 176, 256, 336, 416, 496, 576].map((x) => `M${x} 318h40`).join(''), '#FFD166', 2.5),
  van: placeShape(VAN, 330, 300),
  foreground:
    drawPath('M0 346q60-14 130-4t150 4t190-6t170 6V360H0z', '#24123A') +
    drawCactus(578, 352, 1.7, '#24123A') +
    drawPath('M70 346l10-20l22-6l20 12l8 14z', '#24123A'),
};

const FLOWER_COLORS = [
  ['#FF4D4D', '#3A1430'],
  ['#FFFFFF', '#FFB020'],
  ['#FFD23F', '#B4560F'],
  ['#FF8FC0', '#FFF1B8'],
];

const BUTTERFLY =
  drawPath('M0 0q-4-20-17-17q-5 11 10 17q-12 5-5 12q9 2 12-12z', '#FF8A1F') +
  drawPath('M0 0q4-20 17-17q5 11-10 17q12 5 5 12q-9 2-12-12z', '#FFA93D') +
  drawLine('M0-7v14', '#3A1430', 2.6);

const meadow = {
  sky:
    drawGradient('meadowSky', 'M0 0H640V250H0z', ['#2E9BFF', '#86D5FF', '#E4F8FF']) +
    drawGlow(540, 62, 26, '#FFF6C9'),
  clouds: drawCloud(46, 86, 1.15, '#FFFFFF') + drawCloud(330, 60, 0.7, '#FFFFFF', 0.9),
  hills:
    drawPath('M0 200l70-52l48 30l92-84l74 70l46-28l88 62l70-40l152 62V260H0z', '#7FA9E6') +
    drawPath('M210 94l-38 35l20-5l12 14l12-16l26 3zM330 136l-19 12l14 4l8-5l18 4z', '#F4FAFF') +
    drawGradient('meadowFar', 'M0 208q110-34 250 4t390-30V300H0z', ['#A5DE6B', '#62BE5C']) +
    [40, 62, 84, 560, 584, 610]
      .map((x, index) => drawPine(x, 206 - (index % 2) * 4, 0.6, '#22845A'))
      .join('') +
    placeShape(
      drawPath('M-22 0v-24l16-15l16 15V0z', '#FFF6E5') +
        drawPath('M10 0v-24h30V0z', '#EAD7BA') +
        drawPath('M-6-40h32l18 18H10z', '#E2483D') +
        drawPath('M-10 0v-14h8V0zM18-17h6v7h-6zM29-17h6v7h-6z', '#3B3566'),
      440,
      222,
    ) +
    drawGradient('meadowNear', 'M0 250q150-40 320-6t320-12V360H0z', ['#6CCB4F', '#1F8A4C']) +
    scatterShapes(46, { x: 0, y: 254, width: 640, height: 70 }, (x, y, variation) =>
      drawCircle(x, y, (y - 230) / 30, FLOWER_COLORS[Math.floor(variation * 3.9)][0]),
    ),
  flowers: scatterShapes(19, { x: 10, y: 272, width: 620, height: 76 }, (x, y, variation) => {
    const [petalColor, centerColor] = FLOWER_COLORS[Math.floor(variation * 3.9)];
    return drawFlower(x, y, (y - 190) / 85, petalColor, centerColor);
  }),
  butterfly: `<g transform="translate(300 206) rotate(24)">${BUTTERFLY}</g>`,
};

const PIER_POSTS = [0.14, 0.3, 0.56, 1].flatMap((depth) =>
  [-1, 1].map((side) =>
    placeShape(
      drawPath('M-7 24v-72q7-5 14 0v72z', '#161A45'),
      320 + side * (14 + depth * 122),
      226 + depth * 118,
      depth,
    ),
  ),
);

const pier = {
  sky:
    drawGradient('pierSky', 'M0 0H640V200H0z', ['#1F2A7A', '#7A54C4', '#F57FA0', '#FFC98A']) +
    drawStars(22, 70) +
    drawGlow(452, 176, 30, '#FFF0C2') +
    drawPath('M0 168l60-26l70 30l50-12l110 40H0zM500 200l70-30l70-16v46z', '#6A4BA8') +
    drawPath('M0 186q90-8 230 14H0zM540 200q50-12 100-12v12z', '#2E2A72') +
    [12, 30, 50, 72, 96, 598, 620]
      .map((x, index) => drawPine(x, 194, 0.62 - (index % 3) * 0.1, '#2E2A72'))
      .join('') +
    drawGradient('pierWater', 'M0 200H640V360H0z', ['#F7A49A', '#6E6BCB', '#14407F']),
  clouds: drawLine('M90 92h110M150 106h96M480 84h90M440 98h72', '#FFB8C0', 7, 0.45),
  reflection: drawLine(
    'M420 206h64M428 215h52M424 226h44M440 238h38M434 252h26M448 268h20',
    '#FFF0C2',
    3.5,
    0.85,
  ),
  ripples: scatterShapes(24, { x: 0, y: 212, width: 620, height: 144 }, (x, y, variation) =>
    drawLine(`M${x} ${y}h${Math.round(14 + variation * 34)}`, '#D9E6FF', 1.6, 0.3),
  ),
  boat: placeShape(
    drawPath('M-26 0h54l-10 10h-36z', '#161A45') +
      drawPath('M0-3v-54q20 24 24 54zM-3-3v-42l-19 42z', '#FFF6E5'),
    132,
    238,
  ),
  deck:
    drawGradient('pierDeck', 'M304 226h32l134 134H170z', ['#7A4A7A', '#2B2152']) +
    drawLine(
      [6, 14, 24, 37, 53, 73, 97, 125]
        .map((depth) => `M${304 - depth} ${226 + depth}h${32 + depth * 2}`)
        .join(''),
      '#161A45',
      1.6,
      0.7,
    ) +
    PIER_POSTS.join('') +
    drawLine('M333 228v-52q0-7-9-6', '#161A45', 2.2) +
    drawGlow(323, 176, 4.5, '#FFE08A'),
};

/** Each scene's layers, from back to front. */
export const SCENE_LAYERS = { canyon, meadow, pier };

function createSvg(layers: Record<string, string>): string {
  const markup = Object.values(layers).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}">${markup}</svg>`;
}

export const SCENE_SVGS = { canyon: createSvg(canyon), meadow: createSvg(meadow), pier: createSvg(pier) };
