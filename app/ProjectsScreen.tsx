import { useSelector } from '@legendapp/state/react';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { ProjectListItem } from '@/components/projects/ProjectListItem';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStores } from '@/contexts/StoresContext';
import { useListBottomPadding } from '@/hooks/useListBottomPadding';

import type { ScreenProps } from './routes';

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>): ReactNode {
  const { projects } = useStores();
  const paddingBottom = useListBottomPadding();
  const projectsById = useSelector(projects.projects$);
  const sortedProjects = [...projectsById.values()].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );

  return (
    <Screen>
      <ScreenHeader title="Projects" />
      {sortedProjects.length === 0 ? (
        <EmptyState
          icon="content-cut"
          title="No projects yet"
          message="Touch and hold a video, then choose Edit. Your changes are saved here as you go."
        >
          <Button label="Choose a video" onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <FlashList
          data={sortedProjects}
          keyExtractor={(project) => project.id}
          renderItem={({ item }) => <ProjectListItem key={item.id} project={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </Screen>
  );
}
