import { useSelector } from '@legendapp/state/react';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { MAX_ZOOM, MIN_ZOOM } from '@/lib/player/gestures';
import { BOOST_SPEED } from '@/lib/player/speed';
import type { Indicator } from '@/stores/player/gestures';
import { formatSigned, formatSpeed, formatTime } from '@/utils/format';

import { IndicatorCard, type IndicatorCardProps } from './IndicatorCard';

const SKIP_INDICATOR_TIMEOUT_MS = 700;

function getCardProps(indicator: Indicator, durationMs: number): IndicatorCardProps {
  switch (indicator.kind) {
    case 'brightness':
    case 'volume': {
      const { kind, level } = indicator;
      const shared = { value: `${Math.round(level * 100)}%`, progress: level };
      return kind === 'brightness'
        ? { ...shared, icon: 'white-balance-sunny', label: 'Brightness' }
        : { ...shared, icon: level === 0 ? 'volume-off' : 'volume-high', label: 'Volume' };
    }
    case 'scrub': {
      const { targetMs, offsetMs } = indicator;
      return {
        icon: offsetMs < 0 ? 'rewind' : 'fast-forward',
        value: formatTime(targetMs),
        label: `${offsetMs < 0 ? '−' : '+'}${formatTime(Math.abs(offsetMs))}`,
        progress: targetMs / durationMs,
      };
    }
    case 'skip': {
      const value = `${formatSigned(indicator.offsetMs / 1000)} s`;
      return indicator.offsetMs < 0
        ? { icon: 'rewind', value, label: 'Back' }
        : { icon: 'fast-forward', value, label: 'Forward' };
    }
    case 'zoom':
      return {
        icon: 'magnify-plus-outline',
        value: `${indicator.zoom.toFixed(1)}×`,
        label: 'Zoom',
        progress: (indicator.zoom - MIN_ZOOM) / (MAX_ZOOM - MIN_ZOOM),
      };
    case 'boost':
      return { icon: 'speedometer', value: formatSpeed(BOOST_SPEED), label: 'While you hold' };
  }
}

/** Sits near the top edge, where neither the finger nor the subtitles are. A skip shows on its own side. */
export function GestureIndicator({ isLandscape }: { isLandscape: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  const { gestures, loader } = useStores().playback;
  const indicator = useSelector(gestures.indicator$);
  const durationMs = useSelector(loader.durationMs$);

  useEffect(() => {
    if (indicator?.kind !== 'skip') return;
    const timeout = setTimeout(gestures.dismissSkipIndicator, SKIP_INDICATOR_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [gestures, indicator]);

  if (!indicator) return null;
  const positionStyle =
    indicator.kind === 'skip'
      ? [styles.side, indicator.offsetMs < 0 ? styles.start : styles.end]
      : { paddingTop: insets.top + (isLandscape ? spacing.xl : 2 * spacing.xxl) };
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, positionStyle]}>
      <IndicatorCard {...getCardProps(indicator, durationMs)} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', pointerEvents: 'none' },
  side: { justifyContent: 'center', paddingHorizontal: '9%' },
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
});
