import type { IncomingOrder } from '@yuzhny-stol/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { DeliveryFacts } from '@/presentation/orders/components/delivery-facts';
import { Divider } from '@/presentation/theme/components/divider';
import { CustomerContact } from './customer-contact';
import { FoldedReceipt } from './folded-receipt';
import { KitchenLines } from './kitchen-lines';

interface OrderDetailsProps {
  order: IncomingOrder;
  /** Between the delivery and the customer. */
  children?: ReactNode;
}

export function OrderDetails({ order, children }: OrderDetailsProps): ReactElement {
  return (
    <>
      <KitchenLines lines={order.lines} />
      <View>
        <Divider />
        <DeliveryFacts order={order} />
        <Divider />
      </View>
      {children}
      <View>
        <CustomerContact customer={order.customer} />
        <FoldedReceipt key={order.id} order={order} />
      </View>
    </>
  );
}
