import { Platform } from 'react-native';

import { grantedFolder } from './shortcutFolderGranted';
import { filesAppFolder } from './shortcutFolderInFiles';
import type { ShortcutFolderAccess } from '@/src/shortcuts/folder';

export const shortcutFolder: ShortcutFolderAccess = Platform.OS === 'android' ? grantedFolder : filesAppFolder;
