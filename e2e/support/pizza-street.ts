import { newCity, newCustomer, newGroup, newPromotion, newVenue } from './arrange';

const margherita = (price: number, portion: string, weightG?: number) => ({
  category: 'Пицца',
  name: 'Маргарита',
  portion,
  price,
  weightG,
});
const roll = (price: number, name = 'Филадельфия') => ({ category: 'Роллы', name, price });

/**
 * A 30 cm Margherita and two rolls come to 1,800 at «Чайка», or 1,950 with its gift, and to 1,654
 * at «Печь». «Ларёк» has only a small pizza, and «Пекарня» has no rolls.
 */
export async function pizzaStreet() {
  const city = await newCity();
  const [gull, stove, stall, bakery] = await Promise.all([
    newVenue(city, {
      name: 'Чайка',
      deliveryFee: 150,
      dishes: {
        pizza: margherita(620, '30 см'),
        roll: roll(590),
        gift: { category: 'Напитки', name: 'Морс', price: 290, pointsPrice: 300 },
      },
    }),
    newVenue(city, {
      name: 'Печь',
      deliveryFee: 99,
      minOrder: 500,
      dishes: {
        small: margherita(430, '25 см', 380),
        pizza: margherita(555, '30 см', 500),
        roll: roll(500, 'Ролл «Филадельфия»'),
      },
    }),
    newVenue(city, {
      name: 'Ларёк',
      dishes: {
        small: margherita(400, '25 см'),
        roll: roll(450),
        pie: { category: 'Выпечка', name: 'Пирог с вишней', price: 200 },
      },
    }),
    newVenue(city, { name: 'Пекарня', dishes: { pizza: margherita(580, '30 см') } }),
  ]);
  const giftDishId = gull.dishes.gift.id;
  const options = [
    { name: 'Пышное', price: 40 },
    { name: 'Тонкое', price: 0 },
  ];
  await Promise.all([
    newPromotion(gull, { title: 'Даром', type: 'free_delivery', minOrder: 1000 }),
    newPromotion(gull, { title: 'К ужину', type: 'gift_dish', giftDishId, minOrder: 1200 }),
    newGroup(stove, { name: 'Тесто', min: 1, max: 1, options, dishIds: [stove.dishes.pizza.id] }),
  ]);
  return { city, gull, stove, stall, bakery, customer: await newCustomer(city) };
}
