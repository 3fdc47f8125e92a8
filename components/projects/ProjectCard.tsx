import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing, TOUCH_TARGET } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import type { ProjectSource } from '@/hooks/useProjectSource';
import { getErrorText } from '@/lib/errorText';
import type { Project } from '@/lib/projects/project';
import { canRetryProject } from '@/lib/projects/recovery';

import { ProjectStatusTag } from './ProjectStatusTag';
import { ProjectThumbnail } from './ProjectThumbnail';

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
  source,
  title,
  editTime,
  onOpen,
  onOpenMenu,
}: ProjectCardProps): ReactNode {
  const colors = useColors();
  const { exports } = useStores();
  const { video, problem } = source;

  // Retry lies among the labels and buttons cannot nest, so the card's own button is a layer below its content.
  return (
    <Card style={styles.card}>
      <Pressable
        role="button"
        aria-label={`Open ${title}`}
        onPress={onOpen}
        onLongPress={onOpenMenu}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          pressed && { backgroundColor: colors.surfaceVariant },
        ]}
      />
      <View style={styles.inert}>
        <ProjectThumbnail source={source} />
      </View>
      <View style={styles.labels}>
        <View accessible style={[styles.inert, styles.titles]}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" color="textMuted" numberOfLines={2}>
            {project.error && !problem ? getErrorText(project.error).title : editTime}
          </Text>
        </View>
        <View style={styles.status}>
          <View style={styles.inert}>
            <ProjectStatusTag project={project} problem={problem} />
          </View>
          {video && canRetryProject(project) && (
            <Touchable
              aria-label={`Retry ${title}`}
              onPress={() => exports.enqueue(project.id, video)}
              style={styles.retry}
            >
              <Text variant="section" color="primaryText" numberOfLines={1} maxFontSizeMultiplier={1.15}>
                Retry
              </Text>
            </Touchable>
          )}
        </View>
      </View>
      <IconButton icon="dots-vertical" label={`More for ${title}`} color="textMuted" onPress={onOpenMenu} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: 6,
    paddingLeft: 10,
    overflow: 'hidden',
  },
  inert: { pointerEvents: 'none' },
  labels: { flex: 1, marginLeft: spacing.md, paddingTop: 14, pointerEvents: 'box-none' },
  titles: { gap: 2 },
  // As tall as Retry's touch target, which overlaps the line above.
  status: {
    minHeight: TOUCH_TARGET,
    marginTop: -10,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  retry: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
