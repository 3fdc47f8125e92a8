import { PlaybackError } from '@/lib/errors';

export function createVideoElement(): HTMLVideoElement {
  const element = document.createElement('video');
  element.crossOrigin = 'anonymous';
  element.preload = 'auto';
  element.playsInline = true;
  element.style.cssText = 'position: absolute; inset: 0; width: 100%; height: 100%; object-fit: fill';
  return element;
}

export function getElementError(element: HTMLVideoElement): PlaybackError {
  return new PlaybackError(
    'playback_failure',
    `Chromium cannot play ${element.src}: ${element.error?.message}`,
  );
}

/** Resolves when the first frame is ready or `signal` aborts. */
export function loadElement(element: HTMLVideoElement, url: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => resolve());
    element.addEventListener('loadeddata', () => resolve(), { signal });
    element.addEventListener('error', () => reject(getElementError(element)), { signal });
    element.src = url;
  });
}

export function unloadElement(element: HTMLVideoElement): void {
  if (document.pictureInPictureElement === element) void document.exitPictureInPicture();
  element.replaceChildren();
  element.removeAttribute('src');
  element.load();
}

export function showTextTrack(element: HTMLVideoElement, url: string): void {
  const trackElement = Object.assign(document.createElement('track'), { src: url });
  element.replaceChildren(trackElement);
  trackElement.track.mode = 'showing';
}
