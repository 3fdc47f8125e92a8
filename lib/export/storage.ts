import type { ExportPlan } from './types';

const STORAGE_MARGIN_FACTOR = 1.2;

export function getRequiredBytes(plan: Pick<ExportPlan, 'estimatedBytes' | 'temporaryBytes'>): number {
  return Math.ceil(plan.estimatedBytes * STORAGE_MARGIN_FACTOR) + plan.temporaryBytes;
}
