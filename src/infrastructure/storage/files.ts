import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore } from '@/core/interfaces/storage';

// modules/no-cloud-backup names this folder too.
const folderAt = (folder: string): Directory => new Directory(Paths.document, 'files', folder);

export const files: FileStore = {
  async read(folder, name) {
    const file = new File(folderAt(folder), name);
    return file.exists ? file.bytes() : null;
  },
  // Nothing is awaited here, so two writes of one name cannot meet in its partial file.
  async write(folder, name, bytes) {
    const partial = new File(folderAt(folder), `${name}.part`);
    partial.create({ intermediates: true, overwrite: true });
    // On Android `partial.write` takes a write that a full disk cut short for a success.
    const handle = partial.open(FileMode.WriteOnly);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
    partial.moveSync(new File(folderAt(folder), name), { overwrite: true });
  },
  async list(folder) {
    const directory = folderAt(folder);
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
  async remove(folder, name) {
    const file = new File(folderAt(folder), name);
    if (file.exists) file.delete();
  },
  async removeFolder(folder) {
    const directory = folderAt(folder);
    if (directory.exists) directory.delete();
  },
};
