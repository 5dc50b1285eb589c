import { shortcutFolder } from '@/src/storage/files/shortcutFolder';

export const { describe: describeShortcutFolder, choose: chooseShortcutFolder } = shortcutFolder;
