import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { SCENE_SVGS } from '@/constants/scenes';
import { borderWidths, createShadow, radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLayoutSize } from '@/hooks/useLayoutSize';

const WIDTH = 350;
const HEIGHT = 280;
const MAX_SCALE = 1.4;
const FRAMES = [
  {
    scene: 'canyon',
    shadowColor: 'secondary',
    rotate: '-6deg',
    bounds: { left: 0, top: 14, width: 192, height: 122 },
  },
  {
    scene: 'meadow',
    shadowColor: 'accent',
    rotate: '5deg',
    bounds: { left: 154, top: 40, width: 190, height: 122 },
  },
  {
    scene: 'pier',
    shadowColor: 'primary',
    rotate: '-2deg',
    bounds: { left: 54, top: 126, width: 240, height: 142 },
  },
] as const;

/** Three stacked video frames, scaled to the height that the rest of the screen leaves. */
export function GateIllustration(): ReactNode {
  const colors = useColors();
  const [areaSize, handleLayout] = useLayoutSize();
  const scale = Math.min(areaSize.width / WIDTH, areaSize.height / HEIGHT, MAX_SCALE);

  return (
    <View aria-hidden style={styles.area} onLayout={handleLayout}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        {FRAMES.map(({ scene, shadowColor, rotate, bounds }) => (
          <View
            key={scene}
            style={[styles.frame, bounds, { transform: [{ rotate }] }, createShadow(colors[shadowColor])]}
          >
            <View style={[styles.picture, { borderColor: colors.onAccent }]}>
              <SvgXml
                xml={SCENE_SVGS[scene]}
                width="100%"
                height="100%"
                preserveAspectRatio="xMidYMid slice"
              />
            </View>
          </View>
        ))}
        <View
          style={[
            styles.playBadge,
            { backgroundColor: colors.primary, borderColor: colors.onAccent },
            createShadow(colors.onAccent),
          ]}
        >
          <Icon name="play" size={32} color="onPrimary" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 110, alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', width: WIDTH, height: HEIGHT },
  frame: { position: 'absolute', borderRadius: radii.card },
  picture: { flex: 1, overflow: 'hidden', borderWidth: borderWidths.card, borderRadius: radii.card },
  playBadge: {
    position: 'absolute',
    left: 146,
    top: 171,
    width: 56,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.card,
    borderRadius: radii.control,
    transform: [{ rotate: '-2deg' }],
  },
});
