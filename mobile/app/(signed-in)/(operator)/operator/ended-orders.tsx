export { EndedOrders as default } from '@/presentation/incoming/components/ended-orders';
