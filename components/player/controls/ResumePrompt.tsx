import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/contexts/StoresContext';
import { formatTime } from '@/utils/format';

import { PromptCard } from './PromptCard';

export function ResumePrompt(): ReactNode {
  const { loader, positionMs$, resume } = useStores().playback;
  const positionMs = useSelector(positionMs$);
  const durationMs = useSelector(loader.durationMs$);
  return (
    <PromptCard
      title="Continue watching?"
      primaryAction={{ label: 'Resume', onPress: resume.acceptOffer }}
      secondaryAction={{ label: 'Start over', onPress: resume.startOver }}
    >
      <Text variant="title" isTabular>
        {`You stopped at ${formatTime(positionMs)} of ${formatTime(durationMs)}`}
      </Text>
      <ProgressBar progress={positionMs / durationMs} />
    </PromptCard>
  );
}
