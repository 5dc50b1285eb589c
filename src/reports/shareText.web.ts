import { download } from '@/src/storage/files/deviceFiles.web';

/** Many desktop browsers have no share sheet. */
export async function shareText(title: string, text: string): Promise<void> {
  download(new File([text], `${title}.txt`), 'text/plain');
}
