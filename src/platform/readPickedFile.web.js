export default function readPickedFile({ file }) {
  return file.arrayBuffer();
}
