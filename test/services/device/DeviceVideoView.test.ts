import './support/expoVideo';

import { act, createElement } from 'react';
import { create, type ReactTestRenderer } from 'react-test-renderer';

import { createPlayer } from '@/services/device/player/createPlayer';
import { DeviceVideoView } from '@/services/device/player/DeviceVideoView';
import type { VideoViewProps } from '@/services/videoPlayer';

Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true, IS_REACT_NATIVE_TEST_ENVIRONMENT: true });

function renderView(props: VideoViewProps) {
  let renderer!: ReactTestRenderer;
  act(() => {
    renderer = create(createElement(DeviceVideoView, props));
  });
  return renderer;
}

test('on Android, an editor view is a texture view inside the colour matrix view', () => {
  expect(renderView({ player: createPlayer('editor'), colorMatrix: [1, 2] }).toJSON()).toMatchObject({
    children: [
      {
        type: 'ColorMatrixView',
        props: { colorMatrix: [1, 2] },
        children: [{ props: { surfaceType: 'textureView' } }],
      },
    ],
  });
});

test('a main view is a surface view with no native controls', () => {
  expect(renderView({ player: createPlayer('main') }).toJSON()).toMatchObject({
    children: [{ type: 'VideoView', props: { surfaceType: 'surfaceView', nativeControls: false } }],
  });
});

test("the view's picture-in-picture events reach the player's listeners", () => {
  const player = createPlayer('main');
  const listener = jest.fn();
  player.addListener('pictureInPictureChange', listener);
  const { props } = renderView({ player }).root.findByProps({ contentFit: 'fill' });

  props.onPictureInPictureStart();
  props.onPictureInPictureStop();

  expect(listener.mock.calls).toEqual([[{ isActive: true }], [{ isActive: false }]]);
});
