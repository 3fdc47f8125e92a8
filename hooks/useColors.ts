import { useTheme } from 'react-native-paper';

import type { AppTheme } from '@/constants/paperTheme';
import type { Colors } from '@/constants/theme';

export function useColors(): Colors {
  return useTheme<AppTheme>().colors;
}
