import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { RULER_HEIGHT, TRACK_INSET } from '@/components/editor/timeline/metrics';
import { createVideo } from '@/test/fakes/data';

import { renderApp, runAndSettle, runVideoAction } from './renderApp';

const TRACK_WIDTH = 600;
const DURATION_MS = 60_000;

/** Opens the editor on a 60 s 1080p video, with a 1004 × 584 stage in which the crop picture is 960 × 540. */
export async function renderEditor() {
  const { services } = await renderApp({ videos: [createVideo({ durationMs: DURATION_MS })] });
  await runVideoAction('Edit');
  await runAndSettle(() => {
    fireEvent(screen.getByTestId('stage'), 'layout', {
      nativeEvent: { layout: { width: 1004, height: 584 } },
    });
    fireEvent(screen.getByTestId('timeline'), 'layout', {
      nativeEvent: { layout: { width: TRACK_WIDTH + 2 * TRACK_INSET, height: 100 } },
    });
  });
  return { services, player: services.videoPlayer.getPlayer('editor') };
}

export function dragGesture(testId: string, from: { x: number; y: number }, to: { x: number; y: number }) {
  const end = { ...to, translationX: to.x - from.x, translationY: to.y - from.y, velocityX: 0 };
  return runAndSettle(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...from },
      { state: State.ACTIVE, ...from },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  );
}

/** Drags along the filmstrip of `renderEditor`, between two source times. */
export function dragTimeline(fromMs: number, toMs: number) {
  const getPoint = (timeMs: number) => ({
    x: TRACK_INSET + (timeMs / DURATION_MS) * TRACK_WIDTH,
    y: RULER_HEIGHT + 20,
  });
  return dragGesture('timeline drag', getPoint(fromMs), getPoint(toMs));
}
