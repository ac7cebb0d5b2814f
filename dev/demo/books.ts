export interface DemoBook {
  title: string;
  author: string;
  pageCount: number;
  description: string;
}

function defineBook(title: string, author: string, pageCount: number, description = ''): DemoBook {
  return { title, author, pageCount, description };
}

/** Real books, listed by a model. Page counts are typical of a paperback edition. */
export const demoBooks = {
  middlemarch: defineBook(
    'Middlemarch',
    'George Eliot',
    880,
    'Marriage, ambition and reform in an English provincial town.',
  ),
  sweetgrass: defineBook(
    'Braiding Sweetgrass',
    'Robin Wall Kimmerer',
    390,
    'A botanist sets what science knows about plants beside the teachings of her Potawatomi ancestors.',
  ),
  piranesi: defineBook(
    'Piranesi',
    'Susanna Clarke',
    272,
    'A man keeps a careful journal of the endless, tide-washed house in which he lives.',
  ),
  klara: defineBook(
    'Klara and the Sun',
    'Kazuo Ishiguro',
    320,
    'An artificial friend watches over the girl who chose her.',
  ),
  prideAndPrejudice: defineBook('Pride and Prejudice', 'Jane Austen', 432),
  leftHand: defineBook(
    'The Left Hand of Darkness',
    'Ursula K. Le Guin',
    304,
    'An envoy crosses the ice of a winter planet with the one person he distrusts most.',
  ),
  saltFat: defineBook('Salt, Fat, Acid, Heat', 'Samin Nosrat', 480),
  pachinko: defineBook('Pachinko', 'Min Jin Lee', 496),
  hailMary: defineBook(
    'Project Hail Mary',
    'Andy Weir',
    496,
    'A science teacher wakes alone on a spaceship and must work out why.',
  ),
  shortHistory: defineBook('A Short History of Nearly Everything', 'Bill Bryson', 544),
  endurance: defineBook(
    'Endurance',
    'Alfred Lansing',
    357,
    "How Shackleton's crew survived the loss of their ship in the Antarctic ice.",
  ),
  dune: defineBook('Dune', 'Frank Herbert', 688),
  hiddenLife: defineBook('The Hidden Life of Trees', 'Peter Wohlleben', 288),
  hobbit: defineBook(
    'The Hobbit',
    'J. R. R. Tolkien',
    310,
    'Bilbo Baggins leaves home with thirteen dwarves to win back their mountain from a dragon.',
  ),
  earthsea: defineBook('A Wizard of Earthsea', 'Ursula K. Le Guin', 251),
  charlottesWeb: defineBook(
    "Charlotte's Web",
    'E. B. White',
    192,
    'A spider writes in her web to save the life of a pig.',
  ),
  matilda: defineBook(
    'Matilda',
    'Roald Dahl',
    240,
    'A small girl who loves books takes on a very large headmistress.',
  ),
  wildRobot: defineBook(
    'The Wild Robot',
    'Peter Brown',
    288,
    'A robot washes up on an island and learns from its animals how to live there.',
  ),
  mountainMoon: defineBook(
    'Where the Mountain Meets the Moon',
    'Grace Lin',
    288,
    "Minli sets out to ask the Old Man of the Moon how to change her family's fortune.",
  ),
  wrinkleInTime: defineBook('A Wrinkle in Time', "Madeleine L'Engle", 256),
  secretGarden: defineBook('The Secret Garden', 'Frances Hodgson Burnett', 288),
  greenGables: defineBook('Anne of Green Gables', 'L. M. Montgomery', 320),
  tollbooth: defineBook('The Phantom Tollbooth', 'Norton Juster', 256),
  mixedUpFiles: defineBook(
    'From the Mixed-Up Files of Mrs. Basil E. Frankweiler',
    'E. L. Konigsburg',
    176,
  ),
  holes: defineBook('Holes', 'Louis Sachar', 233),
  wonder: defineBook('Wonder', 'R. J. Palacio', 315),
  willows: defineBook('The Wind in the Willows', 'Kenneth Grahame', 256),
  pippi: defineBook('Pippi Longstocking', 'Astrid Lindgren', 160),
  frogAndToad: defineBook('Frog and Toad Are Friends', 'Arnold Lobel', 64),
  wildThings: defineBook('Where the Wild Things Are', 'Maurice Sendak', 48),
  alice: defineBook("Alice's Adventures in Wonderland", 'Lewis Carroll', 176),
  journeyWest: defineBook('西游记', '吴承恩', 1198, '唐僧师徒四人西天取经，一路降妖除魔。'),
  redChamber: defineBook('红楼梦', '曹雪芹', 1606),
  threeBody: defineBook('三体', '刘慈欣', 302, '一条发往宇宙的信息，改变了两个文明的命运。'),
  oldPeking: defineBook('城南旧事', '林海音', 236, '小女孩英子眼中的老北京，和她一次次的告别。'),
  grassHouse: defineBook('草房子', '曹文轩', 296, '桑桑在油麻地小学度过的六年。'),
  weThree: defineBook('我们仨', '杨绛', 165),
  fortress: defineBook('围城', '钱锺书', 359),
  tangPoems: defineBook('唐诗三百首', '蘅塘退士', 360),
  dawnBlossoms: defineBook('朝花夕拾', '鲁迅', 128),
};
