export { Toaster as ToastLayer } from 'sonner-native';
