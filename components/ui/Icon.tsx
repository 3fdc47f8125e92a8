import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import type { ComponentProps, ReactNode } from 'react';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
