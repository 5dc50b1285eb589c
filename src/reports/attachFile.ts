import type { AppPath } from '@/src/storage/files/appFiles';
import { uriOf } from '@/src/storage/files/phonePaths';

/** React Native takes a URI in place of a Blob, and reads the file natively. Android needs the type. */
export async function attachFile(form: FormData, field: string, path: AppPath, name: string): Promise<void> {
  form.append(field, { uri: uriOf(path), name, type: 'application/octet-stream' } as unknown as Blob);
}
