import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { rowStyles, useRowThumbnailSize } from '@/components/library/rowLayout';
import { VideoThumbnail } from '@/components/library/VideoThumbnail';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { borderWidths, radii, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import type { ProjectSource } from '@/hooks/useProjectSource';
import { getErrorText } from '@/lib/errorText';
import type { Project } from '@/lib/projects/project';

import { ProjectStatusTag } from './ProjectStatusTag';

const THUMBNAIL_WIDTH_RATIO = 0.82;

interface ProjectCardProps {
  project: Project;
  source: ProjectSource;
  title: string;
  editTime: string;
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function ProjectCard({
  project,
  source: { video, problem },
  title,
  editTime,
  onOpen,
  onOpenMenu,
}: ProjectCardProps): ReactNode {
  const colors = useColors();
  const { exports } = useStores();
  const { width, height } = useRowThumbnailSize();
  const thumbnailSize = { width: width * THUMBNAIL_WIDTH_RATIO, height };

  return (
    <Card style={styles.card}>
      <Touchable onPress={onOpen} onLongPress={onOpenMenu} style={styles.main}>
        {video && <VideoThumbnail video={video} style={thumbnailSize} />}
        {problem && (
          <View
            style={[
              styles.missing,
              thumbnailSize,
              { borderColor: colors.textMuted, backgroundColor: colors.surfaceVariant },
            ]}
          >
            <Icon name={problem === 'missing' ? 'file-question-outline' : 'lock-outline'} color="textMuted" />
          </View>
        )}
        {!video && !problem && <Skeleton style={thumbnailSize} />}
        <View style={rowStyles.labels}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" color="textMuted" numberOfLines={2}>
            {project.error && !problem ? getErrorText(project.error).title : editTime}
          </Text>
          <View style={rowStyles.tags}>
            <ProjectStatusTag project={project} problem={problem} />
          </View>
        </View>
      </Touchable>
      <View>
        <IconButton icon="dots-vertical" label={`More for ${title}`} color="textMuted" onPress={onOpenMenu} />
        {video && project.status === 'failed' && (
          <IconButton
            icon="refresh"
            label={`Retry ${title}`}
            color="primaryText"
            onPress={() => exports.enqueue(project.id, video)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginHorizontal: spacing.lg, marginVertical: 6 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 10,
    paddingVertical: 10,
  },
  missing: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.control,
    borderStyle: 'dashed',
    borderRadius: radii.control,
  },
});
