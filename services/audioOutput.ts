/** The live audio graph for processed output. */
export type AudioOutput = object;
