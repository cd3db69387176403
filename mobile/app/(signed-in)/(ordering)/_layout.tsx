export { FlowStack as default } from '@/presentation/navigation/components/flow-stack';
