// BottomSheetTextInput only adds keyboard avoidance, through native APIs that the browser lacks.
export { TextInput as SheetTextInput } from 'react-native';
