import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Headphones from 'lucide-react-native/icons/headphones';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';

import type { UploadKind } from '../../transfers/types';

export const FILE_ICONS: Record<UploadKind, LucideIcon> = {
  epub: BookOpen,
  audio: Headphones,
  narration: Mic,
  cover: Image,
  avatar: Image,
};
