import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import type { VideoItem } from '@/lib/library/types';

export function useShareVideo(): (video: VideoItem) => void {
  const { sharing } = useServices();
  const { notifications } = useStores();
  return (video) => {
    sharing.shareVideo(video).catch((error: unknown) => notifications.showError(error, 'io_failure'));
  };
}
