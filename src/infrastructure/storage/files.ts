import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '@/core/interfaces/storage';

const folderAt = (folder: string): Directory => new Directory(Paths.document, 'files', folder);

export const files: FileStore = {
  async read(folder, name) {
    const file = new File(folderAt(folder), name);
    return file.exists ? file.bytes() : null;
  },
  async write(folder, name, bytes) {
    const partial = new File(folderAt(folder), `${name}.part`);
    partial.create({ intermediates: true, overwrite: true });
    partial.write(bytes);
    await partial.move(new File(folderAt(folder), name), { overwrite: true });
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
