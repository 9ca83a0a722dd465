// expo-localization also works out number formats, which slows the start.
export default function deviceLanguages() {
  return navigator.languages.map((tag) => tag.split('-')[0]);
}
