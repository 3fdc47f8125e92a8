import * as v from 'valibot';

const MAX_VIDEO_COUNT = 100_000;

const integerSchema = v.pipe(v.string(), v.digits(), v.transform(Number));

const scenarioSchema = v.object({
  /** Not named `platform`, a parameter that Expo's server answers with a manifest. */
  os: v.optional(v.picklist(['android', 'ios']), 'android'),
  /** Replaces the remembered answer. */
  permissionStatus: v.optional(v.picklist(['undetermined', 'granted', 'partial', 'denied'])),
  /** Cuts the library to this length, or extends it with further names for the same files. */
  videoCount: v.optional(v.pipe(integerSchema, v.maxValue(MAX_VIDEO_COUNT))),
  names: v.optional(v.picklist(['long'])),
  scan: v.optional(v.picklist(['slow', 'failing'])),
  freeBytes: v.optional(integerSchema),
  album: v.optional(v.picklist(['refused'])),
  encoder: v.optional(v.picklist(['slow', 'failing'])),
  audioDecoder: v.optional(v.picklist(['failing'])),
  /** `failing` rejects writes, and `unreadable` rejects reads. */
  storage: v.optional(v.picklist(['failing', 'unreadable'])),
  /** The path, relative to the media directory, of a video that was deleted outside the app. */
  deleted: v.optional(v.string()),
  /** The path, relative to the media directory, of a video that another app opens with Offcut at launch. */
  openWith: v.optional(v.string()),
});

/** The state of the simulated phone. Each field is a query parameter of the preview's URL. */
export type Scenario = v.InferOutput<typeof scenarioSchema>;

export function parseScenario(query: string): Scenario {
  const result = v.safeParse(scenarioSchema, Object.fromEntries(new URLSearchParams(query)));
  if (!result.success) throw new Error(`Invalid query parameter:\n${v.summarize(result.issues)}`);
  return result.output;
}
