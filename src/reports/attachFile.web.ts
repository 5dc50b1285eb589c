import type { AppPath } from '@/src/storage/files/appFiles';
import { fileAt } from 'audio-engine/worker/opfs';

export async function attachFile(form: FormData, field: string, path: AppPath, name: string): Promise<void> {
  form.append(field, await fileAt(path), name);
}
