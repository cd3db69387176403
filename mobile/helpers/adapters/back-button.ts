import { BackHandler } from 'react-native';

/** Has Android's back button do this in place of leaving. Returns the way to give it back. */
export function takeBackButton(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
