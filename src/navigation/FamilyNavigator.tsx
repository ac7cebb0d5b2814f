import type { ReactElement } from 'react';

import { AboutScreen } from '../screens/AboutScreen';
import { AddBookByHandScreen } from '../screens/AddBookByHandScreen';
import { AddBookScreen } from '../screens/AddBookScreen';
import { AudioPlayerScreen } from '../screens/AudioPlayerScreen';
import { BookDetailScreen } from '../screens/BookDetailScreen';
import { BookFilesScreen } from '../screens/BookFilesScreen';
import { ChildProfileScreen } from '../screens/ChildProfileScreen';
import { DevicesScreen } from '../screens/DevicesScreen';
import { DownloadsScreen } from '../screens/DownloadsScreen';
import { EditBookScreen } from '../screens/EditBookScreen';
import { ExcerptEditorScreen } from '../screens/ExcerptEditorScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { PublicItemsScreen } from '../screens/PublicItemsScreen';
import { ReaderScreen } from '../screens/ReaderScreen';
import { ReadingHistoryScreen } from '../screens/ReadingHistoryScreen';
import { RecordNarrationScreen } from '../screens/RecordNarrationScreen';
import { ReviewEditorScreen } from '../screens/ReviewEditorScreen';
import { ScanBookScreen } from '../screens/ScanBookScreen';
import { SchoolLogScreen } from '../screens/SchoolLogScreen';
import { UnsyncedChangesScreen } from '../screens/UnsyncedChangesScreen';
import { WordDetailScreen } from '../screens/WordDetailScreen';
import { WordListScreen } from '../screens/WordListScreen';
import { WordReviewScreen } from '../screens/WordReviewScreen';
import { screenOptions, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** The screens of a signed-in member of a family. */
export function FamilyNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="BookDetail" component={BookDetailScreen} />
      <Stack.Screen name="AddBook" component={AddBookScreen} />
      <Stack.Screen name="EditBook" component={EditBookScreen} />
      <Stack.Screen name="AddBookByHand" component={AddBookByHandScreen} />
      <Stack.Screen name="ScanBook" component={ScanBookScreen} />
      <Stack.Screen name="BookFiles" component={BookFilesScreen} />
      <Stack.Screen name="Downloads" component={DownloadsScreen} />
      <Stack.Screen name="ReviewEditor" component={ReviewEditorScreen} />
      <Stack.Screen name="ExcerptEditor" component={ExcerptEditorScreen} />
      <Stack.Screen name="PublicItems" component={PublicItemsScreen} />
      <Stack.Screen name="Reader" component={ReaderScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="WordList" component={WordListScreen} />
      <Stack.Screen name="WordDetail" component={WordDetailScreen} />
      <Stack.Screen name="WordReview" component={WordReviewScreen} />
      <Stack.Screen
        name="AudioPlayer"
        component={AudioPlayerScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="RecordNarration" component={RecordNarrationScreen} />
      <Stack.Screen name="ReadingHistory" component={ReadingHistoryScreen} />
      <Stack.Screen name="SchoolLog" component={SchoolLogScreen} />
      <Stack.Screen name="ChildProfile" component={ChildProfileScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="UnsyncedChanges" component={UnsyncedChangesScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
