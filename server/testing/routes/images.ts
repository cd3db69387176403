import { anyone, at, operators, type Rows } from './row';

export const images: Rows = {
  'GET /images/:id': [
    anyone,
    () => ({ ...at({ id: '0'.repeat(32) }), query: { size: 'small' } }),
    'not_found',
  ],
  'POST /images': [[...operators, 'admin'], undefined, 'invalid_input'],
};
