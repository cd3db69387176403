export { FlowStack as default } from '@/presentation/navigation/components/flow-stack';

export const unstable_settings = { anchor: 'sign-in' };
