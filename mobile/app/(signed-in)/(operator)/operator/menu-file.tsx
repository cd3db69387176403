import { staffOnly } from '@/presentation/work/components/staff-only';

export default staffOnly('MenuFileScreen');
