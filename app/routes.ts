import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Recipe } from '@/lib/editor/recipe';
import type { VideoItem } from '@/lib/library/types';

export type RootStackParamList = {
  Home: undefined;
  Folder: { folderId: string };
  Search: undefined;
  Settings: undefined;
  Licenses: undefined;
  Projects: undefined;
  /** `projectId` reopens a project. `initialRecipe` is merged over the default recipe of a new edit. */
  Editor: { video: VideoItem; projectId?: string; initialRecipe?: Partial<Recipe> };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types `useNavigation`
    interface RootParamList extends RootStackParamList {}
  }
}
