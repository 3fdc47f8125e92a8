import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { hasAccess } from '@/stores/library/access';

/** Says why the rows may be incomplete. A library with no rows explains itself in its empty state. */
export function LibraryNotices(): ReactNode {
  const { access, library } = useStores();
  const status = useSelector(library.permissionStatus$);
  const hasRows = useSelector(() => library.snapshot$.get().videos.length > 0);
  const hasScanFailed = useSelector(() => library.scanState$.get() === 'failed');

  return (
    <>
      {status === 'partial' && (
        <Notice
          text="Selected videos only"
          action={{ label: 'Manage selection', onPress: access.changeSelection }}
          style={styles.notice}
        />
      )}
      {hasRows && !hasAccess(status) && (
        <Notice
          text="Your other videos are hidden"
          action={
            status === 'denied'
              ? { label: 'Open settings', onPress: access.openSystemSettings }
              : { label: 'Allow access', onPress: access.requestAccess }
          }
          style={styles.notice}
        />
      )}
      {hasRows && hasScanFailed && (
        <Notice
          tone="error"
          text="Couldn't check for new videos"
          action={{ label: 'Retry', onPress: library.refresh }}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
