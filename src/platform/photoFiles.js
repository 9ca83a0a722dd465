// Photos that wait to be sent, as JPEG bytes by id. They outlast signing out, as drafts do.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'photos');
const fileFor = (id) => new File(folder(), `${id}.jpg`);

export default {
  async write(id, bytes) {
    folder().create({ idempotent: true });
    fileFor(id).write(bytes);
  },
  read: async (id) => (fileFor(id).exists ? fileFor(id).bytes() : undefined),
  async remove(id) {
    if (fileFor(id).exists) fileFor(id).delete();
  },
};
