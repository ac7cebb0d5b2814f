import { demoBooks as books, type DemoBook } from './books';

export const demoFamilyName = 'The Reeds';
export const demoPassword = 'fireside-stories';

/** One member's time with one book. Days count back from today, which is 0. */
export interface DemoReading {
  book: DemoBook;
  firstDaysAgo: number;
  lastDaysAgo: number;
  /** The progress of the last log; 100 finishes the book. */
  percentage: number;
  isPaused?: boolean;
}

export interface DemoMember {
  email: string;
  displayName: string;
  interests: string[];
  typicalMinutes: number;
  /** The number of consecutive days with a log, ending with the member's latest one. */
  streakDayCount: number;
  /** The newest first. */
  addedBooks: DemoBook[];
  readings: DemoReading[];
}

export const demoOwner: DemoMember = {
  email: 'anna@reed.example',
  displayName: 'Anna Reed',
  interests: ['Classics', 'Nature writing', 'Fantasy', 'Cooking'],
  typicalMinutes: 35,
  streakDayCount: 12,
  addedBooks: [
    books.piranesi,
    books.middlemarch,
    books.sweetgrass,
    books.klara,
    books.prideAndPrejudice,
    books.leftHand,
    books.saltFat,
    books.pachinko,
    books.charlottesWeb,
    books.secretGarden,
    books.greenGables,
    books.frogAndToad,
    books.wildThings,
    books.alice,
  ],
  readings: [
    { book: books.klara, firstDaysAgo: 69, lastDaysAgo: 55, percentage: 100 },
    { book: books.middlemarch, firstDaysAgo: 53, lastDaysAgo: 42, percentage: 24, isPaused: true },
    { book: books.piranesi, firstDaysAgo: 40, lastDaysAgo: 29, percentage: 100 },
    { book: books.charlottesWeb, firstDaysAgo: 27, lastDaysAgo: 19, percentage: 100 },
    { book: books.sweetgrass, firstDaysAgo: 18, lastDaysAgo: 8, percentage: 41 },
    { book: books.hobbit, firstDaysAgo: 9, lastDaysAgo: 0, percentage: 62 },
  ],
};

export const demoInvitees: DemoMember[] = [
  {
    email: 'tom@reed.example',
    displayName: 'Tom Reed',
    interests: ['Science fiction', 'History', 'Polar exploration'],
    typicalMinutes: 40,
    streakDayCount: 3,
    addedBooks: [
      books.hobbit,
      books.hailMary,
      books.shortHistory,
      books.endurance,
      books.dune,
      books.hiddenLife,
      books.earthsea,
      books.willows,
      books.tollbooth,
    ],
    readings: [
      { book: books.hailMary, firstDaysAgo: 68, lastDaysAgo: 47, percentage: 100 },
      { book: books.dune, firstDaysAgo: 44, lastDaysAgo: 36, percentage: 21, isPaused: true },
      { book: books.endurance, firstDaysAgo: 33, lastDaysAgo: 16, percentage: 100 },
      { book: books.shortHistory, firstDaysAgo: 13, lastDaysAgo: 1, percentage: 45 },
    ],
  },
  {
    email: 'maya@reed.example',
    displayName: 'Maya',
    interests: ['Dragons', 'Robots', 'Animals', 'Fantasy', 'Mysteries'],
    typicalMinutes: 25,
    streakDayCount: 21,
    addedBooks: [
      books.matilda,
      books.wildRobot,
      books.mountainMoon,
      books.wrinkleInTime,
      books.mixedUpFiles,
      books.holes,
      books.wonder,
      books.pippi,
    ],
    readings: [
      { book: books.matilda, firstDaysAgo: 69, lastDaysAgo: 56, percentage: 100 },
      { book: books.wildRobot, firstDaysAgo: 54, lastDaysAgo: 41, percentage: 100 },
      { book: books.mountainMoon, firstDaysAgo: 39, lastDaysAgo: 26, percentage: 100 },
      { book: books.charlottesWeb, firstDaysAgo: 25, lastDaysAgo: 14, percentage: 100 },
      { book: books.hobbit, firstDaysAgo: 13, lastDaysAgo: 0, percentage: 54 },
    ],
  },
  {
    email: 'xiulan@reed.example',
    displayName: '林秀兰',
    interests: ['古典文学', '诗词', '回忆录'],
    typicalMinutes: 45,
    streakDayCount: 6,
    addedBooks: [
      books.journeyWest,
      books.redChamber,
      books.threeBody,
      books.oldPeking,
      books.grassHouse,
      books.weThree,
      books.fortress,
      books.tangPoems,
      books.dawnBlossoms,
    ],
    readings: [
      { book: books.weThree, firstDaysAgo: 67, lastDaysAgo: 59, percentage: 100 },
      { book: books.oldPeking, firstDaysAgo: 56, lastDaysAgo: 44, percentage: 100 },
      { book: books.threeBody, firstDaysAgo: 41, lastDaysAgo: 35, percentage: 30, isPaused: true },
      { book: books.journeyWest, firstDaysAgo: 31, lastDaysAgo: 0, percentage: 47 },
    ],
  },
];

export const demoMembers: DemoMember[] = [demoOwner, ...demoInvitees];
