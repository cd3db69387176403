import { endpoints, type Cart, type Quote } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export function fetchQuote(cart: Cart, signal?: AbortSignal): Promise<Quote> {
  return send(endpoints.quote, { body: cart, signal });
}
