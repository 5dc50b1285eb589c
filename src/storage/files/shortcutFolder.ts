import { Platform } from 'react-native';

import type { ShortcutFolderAccess } from '@/src/shortcuts/folder';

import { grantedFolder } from './shortcutFolderGranted';
import { filesAppFolder } from './shortcutFolderInFiles';

export const shortcutFolder: ShortcutFolderAccess = Platform.OS === 'android' ? grantedFolder : filesAppFolder;
