// All that needs the gesture and animation libraries: a quarter of the app, and none of a first screen.
export { default as Swipeable } from 'react-native-gesture-handler/ReanimatedSwipeable';
export { toast } from 'sonner-native';
export { SlidingSheet } from './sliding-sheet';
export { Toasts } from './toasts';
