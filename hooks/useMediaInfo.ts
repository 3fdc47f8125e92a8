import { useEffect, useState } from 'react';

import { useStores } from '@/contexts/StoresContext';
import { type ErrorCode, getErrorCode } from '@/lib/errors';
import type { VideoItem } from '@/lib/library/types';
import type { MediaInfo } from '@/lib/media/types';

/** Both fields are absent while the probe runs. */
interface MediaInfoResult {
  mediaInfo?: MediaInfo;
  errorCode?: ErrorCode;
}

export function useMediaInfo(video: VideoItem): MediaInfoResult {
  const { mediaInfos } = useStores();
  const [result, setResult] = useState<MediaInfoResult & { videoId: string }>();

  useEffect(() => {
    let isCurrent = true;
    mediaInfos.loadInfo(video).then(
      (mediaInfo) => isCurrent && setResult({ videoId: video.id, mediaInfo }),
      (error: unknown) =>
        isCurrent && setResult({ videoId: video.id, errorCode: getErrorCode(error, 'io_failure') }),
    );
    return () => {
      isCurrent = false;
    };
  }, [mediaInfos, video]);

  return result?.videoId === video.id ? result : {};
}
