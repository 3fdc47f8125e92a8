import type { Container } from '../types';

export const REMUXABLE_CONTAINERS: readonly Container[] = ['mp4', 'mov', '3gp', 'mkv', 'webm', 'ts'];
