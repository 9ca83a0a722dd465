import { ScrollView } from 'react-native';

export default function DialogBody({ style, children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={style}>
      {children}
    </ScrollView>
  );
}
