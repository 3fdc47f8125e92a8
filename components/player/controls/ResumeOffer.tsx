import { useSelector } from '@legendapp/state/react';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { formatTime } from '@/utils/format';

const OFFER_TIMEOUT_MS = 5_000;

/** Says that playback resumed by itself, and offers the start instead. */
export function ResumeOffer(): ReactNode {
  const { resume } = useStores().playback;
  const offer = useSelector(resume.offer$);
  const isShown = offer !== null && !offer.isBlocking;

  useEffect(() => {
    if (!isShown) return;
    const timeout = setTimeout(resume.dismissOffer, OFFER_TIMEOUT_MS);
    return () => {
      clearTimeout(timeout);
      resume.dismissOffer();
    };
  }, [isShown, resume]);

  if (!isShown) return null;
  return (
    <Notice
      text={`Resumed from ${formatTime(offer.positionMs)}`}
      action={{ label: 'Start over', onPress: resume.startOver }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', top: spacing.xs, width: 288, alignSelf: 'center' },
});
