import path from 'node:path';

export const ROOT_DIRECTORY = path.dirname(__dirname);
/** Ignored by Git, and safe to delete while no preview runs. */
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
