import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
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
      actions={
        <>
          <Button
            label="Start over"
            variant="secondary"
            isCompact
            onPress={resume.startOver}
            style={styles.action}
          />
          <Button label="Resume" isCompact onPress={resume.acceptOffer} style={styles.action} />
        </>
      }
    >
      <Text variant="title" isTabular>
        {`You stopped at ${formatTime(positionMs)} of ${formatTime(durationMs)}`}
      </Text>
      <ProgressBar progress={positionMs / durationMs} />
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
