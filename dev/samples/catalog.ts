import type { LoopFormat, Scene } from './animation';
import type { Tune } from './music';
import { balloonScene } from './scenes/balloons';
import { campfireScene } from './scenes/campfire';
import { cityScene } from './scenes/city';
import { canyonScene, meadowScene, pierScene } from './scenes/landscapes';
import { lighthouseScene } from './scenes/lighthouse';
import { reefScene } from './scenes/reef';
import { rocketScene } from './scenes/rocket';
import { trainScene } from './scenes/train';
import { tulipScene } from './scenes/tulips';
import { LIGHTHOUSE_ENGLISH, LIGHTHOUSE_SPANISH, type SampleSubtitles, TRAIN_ENGLISH } from './subtitles';

export interface SampleAudio extends Tune {
  language?: string;
  title?: string;
}

/** Only `loop` is encoded. The file repeats it until `durationS`. */
export interface Sample {
  relativePath: string;
  ageHours: number;
  durationS: number;
  scene: Scene;
  loop: LoopFormat;
  encoding: 'h264' | 'hevc' | 'xvid' | 'wmv';
  audioTracks: SampleAudio[];
  subtitleTracks?: SampleSubtitles[];
  sidecarSubtitles?: SampleSubtitles;
  /** Cuts the file in half, which loses an MP4's index. */
  isTruncated?: boolean;
}

const HOURS_PER_DAY = 24;
const LOOP_720P = { width: 1280, height: 720, frameRate: 30, durationS: 6 };
const LOOP_360P = { width: 640, height: 360, frameRate: 25, durationS: 8 };

const PIANO: Tune = { instrument: 'piano', progression: 'wistful', keyNote: 60, noteIntervalS: 0.36 };
const GUITAR: Tune = { instrument: 'guitar', progression: 'bright', keyNote: 55, noteIntervalS: 0.22 };
const MARIMBA: Tune = { instrument: 'marimba', progression: 'bright', keyNote: 65, noteIntervalS: 0.2 };
const MUSIC_BOX: Tune = { instrument: 'musicBox', progression: 'calm', keyNote: 62, noteIntervalS: 0.34 };

/** The slowest to encode come first, so that the workers finish together. */
export const SAMPLES: Sample[] = [
  {
    relativePath: 'Camera/Campfire under the stars.mov',
    ageHours: 3 * HOURS_PER_DAY,
    durationS: 8,
    scene: campfireScene,
    loop: { width: 3840, height: 2160, frameRate: 24, durationS: 1 },
    encoding: 'hevc',
    audioTracks: [{ ...GUITAR, progression: 'calm', noteIntervalS: 0.3 }],
  },
  {
    relativePath: 'Camera/Canyon road at sunrise.mp4',
    ageHours: 1,
    durationS: 60,
    scene: canyonScene,
    loop: { width: 1920, height: 1080, frameRate: 30, durationS: 9 },
    encoding: 'h264',
    audioTracks: [GUITAR],
  },
  {
    relativePath: 'Movies/The Lighthouse Keeper.mkv',
    ageHours: 26,
    durationS: 150,
    scene: lighthouseScene,
    loop: { ...LOOP_720P, frameRate: 24 },
    encoding: 'h264',
    audioTracks: [
      { ...PIANO, language: 'eng', title: 'Piano score' },
      { ...GUITAR, language: 'spa', title: 'Guitarra' },
    ],
    subtitleTracks: [LIGHTHOUSE_ENGLISH, LIGHTHOUSE_SPANISH],
  },
  {
    relativePath: 'Camera/Last night at the pier.mp4',
    ageHours: 8 * HOURS_PER_DAY,
    durationS: 45,
    scene: pierScene,
    loop: LOOP_720P,
    encoding: 'h264',
    audioTracks: [{ ...PIANO, progression: 'calm', keyNote: 57 }],
  },
  {
    relativePath: 'Camera/Meadow in May.mp4',
    ageHours: 2 * HOURS_PER_DAY,
    durationS: 32,
    scene: meadowScene,
    loop: LOOP_720P,
    encoding: 'h264',
    audioTracks: [MARIMBA],
  },
  {
    relativePath: 'Camera/Balloon festival.mp4',
    ageHours: 13 * HOURS_PER_DAY,
    durationS: 18,
    scene: balloonScene,
    loop: { ...LOOP_720P, width: 720, height: 1280 },
    encoding: 'h264',
    audioTracks: [{ ...MUSIC_BOX, progression: 'bright' }],
  },
  {
    relativePath: 'Movies/Night train to the coast.mp4',
    ageHours: 5 * HOURS_PER_DAY,
    durationS: 600,
    scene: trainScene,
    loop: { width: 960, height: 540, frameRate: 24, durationS: 8 },
    encoding: 'h264',
    audioTracks: [MUSIC_BOX],
    sidecarSubtitles: TRAIN_ENGLISH,
  },
  {
    relativePath: 'Downloads/Rocket launch replay.ts',
    ageHours: 21 * HOURS_PER_DAY,
    durationS: 40,
    scene: rocketScene,
    loop: { width: 960, height: 540, frameRate: 25, durationS: 4 },
    encoding: 'h264',
    audioTracks: [{ ...PIANO, progression: 'bright', noteIntervalS: 0.18 }],
  },
  {
    relativePath: 'Camera/Tulip fields timelapse.mp4',
    ageHours: 17 * HOURS_PER_DAY,
    durationS: 15,
    scene: tulipScene,
    loop: { ...LOOP_720P, durationS: 5 },
    encoding: 'h264',
    audioTracks: [],
  },
  {
    relativePath: 'Downloads/Coral reef dive.avi',
    ageHours: 4 * HOURS_PER_DAY,
    durationS: 24,
    scene: reefScene,
    loop: LOOP_360P,
    encoding: 'xvid',
    audioTracks: [{ ...MARIMBA, progression: 'calm', noteIntervalS: 0.28 }],
  },
  {
    relativePath: 'Downloads/City lights from the ferry.flv',
    ageHours: 40 * HOURS_PER_DAY,
    durationS: 28,
    scene: cityScene,
    loop: LOOP_360P,
    encoding: 'h264',
    audioTracks: [{ ...MARIMBA, progression: 'wistful', keyNote: 60 }],
  },
  {
    relativePath: 'Downloads/Grandma’s garden 2006.wmv',
    ageHours: 400 * HOURS_PER_DAY,
    durationS: 12,
    scene: meadowScene,
    loop: { ...LOOP_360P, durationS: 4 },
    encoding: 'wmv',
    audioTracks: [MUSIC_BOX],
  },
  {
    relativePath: 'Downloads/Harbour concert (incomplete).mp4',
    ageHours: 75 * HOURS_PER_DAY,
    durationS: 20,
    scene: cityScene,
    loop: { ...LOOP_360P, durationS: 1 },
    encoding: 'h264',
    audioTracks: [],
    isTruncated: true,
  },
];
