import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Book } from '../api/types';

/** What was typed on Sign in or Sign up before switching to the other. */
export interface AuthDraft {
  email: string;
  serverUrl: string;
}

/** What a scan or a catalog search knows about a book, to pre-fill the form. */
export type BookDraft = Partial<Pick<Book, 'title' | 'authors' | 'isbn' | 'page_count'>>;

export type TabParamList = {
  Bookshelf: undefined;
  Growth: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: AuthDraft | undefined;
  SignUp: AuthDraft | undefined;
  PasswordRecovery: AuthDraft;
  PairDevice: undefined;
  FamilySetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  BookDetail: { bookId: string };
  AddBook: undefined;
  EditBook: { bookId: string };
  AddBookByHand: { draft?: BookDraft } | undefined;
  ScanBook: undefined;
  BookFiles: { bookId: string };
  Downloads: undefined;
  ReviewEditor: { bookId: string };
  ExcerptEditor: { bookId: string; excerptId?: string };
  PublicItems: undefined;
  Reader: { bookId: string; location?: { cfi: string; fileId: string | null } };
  WordList: { bookId?: string } | undefined;
  WordDetail: { wordId: string };
  WordReview: { bookId?: string } | undefined;
  AudioPlayer: { bookId: string; trackId?: string };
  RecordNarration: { bookId: string };
  ReadingHistory: { memberId?: string } | undefined;
  SchoolLog: { memberId: string };
  ChildProfile: { memberId: string };
  Import: undefined;
  Devices: undefined;
  UnsyncedChanges: undefined;
  About: undefined;
};

export type RootScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

export type TabScreenProps<Route extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Route>,
  RootScreenProps<'Tabs'>
>;

// Types `useNavigation()` everywhere, as React Navigation documents.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
