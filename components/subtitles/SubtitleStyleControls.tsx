import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Stepper } from '@/components/ui/Stepper';
import { Touchable } from '@/components/ui/Touchable';
import { SUBTITLE_COLORS } from '@/constants/subtitleColors';
import { borderWidths, createShadow, radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import { MAX_SUBTITLE_SIZE, MIN_SUBTITLE_SIZE } from '@/lib/settings/preferences';

const SIZE_STEP = 2;

export function SubtitleStyleControls({
  labelVariant = 'rowTitle',
}: {
  labelVariant?: 'rowTitle' | 'section';
}): ReactNode {
  const colors = useColors();
  const { preferences } = useStores();
  const { subtitleSize, subtitleColor } = useSelector(preferences.values$);

  return (
    <View style={styles.controls}>
      <Field label="Size" labelVariant={labelVariant} isInline>
        <Stepper
          label="subtitle size"
          value={subtitleSize}
          min={MIN_SUBTITLE_SIZE}
          max={MAX_SUBTITLE_SIZE}
          step={SIZE_STEP}
          formatValue={String}
          onChange={(size) => preferences.update({ subtitleSize: size })}
        />
      </Field>
      <Field label="Colour" labelVariant={labelVariant} isInline>
        <View role="radiogroup" aria-label="Subtitle colour" style={styles.swatches}>
          {SUBTITLE_COLORS.map(({ name, color }) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={color === subtitleColor}
              onPress={() => preferences.update({ subtitleColor: color })}
              style={[
                styles.swatch,
                { backgroundColor: color, borderColor: colors.outline },
                color === subtitleColor && createShadow(colors.primary),
              ]}
            >
              {color === subtitleColor && <Icon name="check-bold" size={20} color="onAccent" />}
            </Touchable>
          ))}
        </View>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingBottom: spacing.xs },
  swatches: { flexDirection: 'row', gap: spacing.sm },
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.control,
    borderRadius: radii.control,
  },
});
