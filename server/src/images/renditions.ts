export { inBothSizes as render } from './resize';
