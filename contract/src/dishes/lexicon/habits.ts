export interface Habit {
  /** Other kinds that it borrows as a name: «Бургер» among the pizzas is a pizza. */
  borrows?: string;
  /** Fillings that make no difference beside another: every pizza has cheese. */
  plain?: string;
  /** Words that mean something else here. */
  reads?: Record<string, string>;
  /** It has its usual meat whatever else is named: «Шаурма с сыром». */
  keepsMeat?: true;
  /** A sauce on one side only makes no difference. */
  anySauce?: true;
  /** A bare number beside it counts pieces, or centimetres. */
  number?: 'pieces' | 'centimetres';
  /** What a word says as well, when the name says nothing else. */
  alone?: Record<string, string>;
}

const counted: Habit = { number: 'pieces', anySauce: true };
const iced = { холодный: 'айс', лед: 'айс' };
const minced = { фарш: 'мясо' };
/** «Кунсей» is smoked salmon, unless another filling is named. */
const smoked = { копченый: 'лосось' };
const sushi: Habit = {
  number: 'pieces',
  plain: 'рис',
  reads: { гриль: 'запеченный', горячий: 'запеченный', сливки: 'сыр' },
  alone: smoked,
};

/** What holds for some kinds only. */
export const habits: Record<string, Habit> = {
  // Dishes of no kind, such as «Креветки в кляре».
  '': { reads: { темпура: 'фри' }, number: 'pieces' },
  пицца: {
    borrows:
      'бургер, шаурма, шашлык, хот дог, тако, буррито, лазанья, торт, оджахури, чахохбили, тарелка, люля',
    plain: 'сыр, томат, тарелка',
    reads: {
      домашний: 'фирменный',
      вегетарианский: 'овощи',
      морской: 'морепродукты',
      целый: 'порция',
    },
    alone: { ананас: 'гавайская' },
    number: 'centimetres',
  },
  пирог: { reads: minced, number: 'centimetres' },
  пирожок: { reads: minced },
  беляш: { reads: minced },
  чебурек: { reads: minced },
  самса: { reads: minced },
  торт: { reads: { кусок: 'порция' } },
  ролл: {
    borrows: 'тартар из, бургер, торт',
    plain: 'рис',
    reads: {
      горячий: 'темпура',
      теплый: 'темпура',
      жареный: 'темпура',
      фри: 'темпура',
      гриль: 'опаленный',
      сливки: 'сыр',
      вегетарианский: 'овощи',
    },
    alone: smoked,
    number: 'pieces',
  },
  суши: sushi,
  гункан: sushi,
  сет: { number: 'pieces' },
  бургер: { keepsMeat: true, plain: 'томат, огурец, котлета, салат', alone: { сыр: 'чизбургер' } },
  шаурма: {
    borrows: 'бургер',
    keepsMeat: true,
    plain: 'томат, огурец, капуста',
    reads: { вегетарианский: 'овощи' },
    anySauce: true,
  },
  сэндвич: { plain: 'томат, огурец, салат' },
  салат: {
    plain: 'салат',
    reads: { вегетарианский: 'овощи', морской: 'морепродукты', теплый: 'подогретый' },
    alone: { свежий: 'овощи' },
    anySauce: true,
  },
  суп: { plain: 'лапша, яйцо, сливки, картофель', alone: { лапша: 'курица' } },
  лапша: {
    reads: {
      гречка: 'соба',
      рис: 'рисовая лапша',
      яйцо: 'яичная лапша',
      пшеница: 'удон',
      вегетарианский: 'овощи',
    },
    anySauce: true,
  },
  рис: { reads: { вок: 'тяхан', жареный: 'тяхан' }, anySauce: true },
  паста: { plain: 'сыр, сливки', anySauce: true },
  ризотто: { plain: 'сыр, сливки' },
  картофель: {
    reads: { мангал: 'гриль', айдахо: 'деревенский', дольки: 'деревенский' },
    anySauce: true,
  },
  шашлык: { plain: 'стейк, томат', anySauce: true },
  люля: { anySauce: true },
  стейк: { anySauce: true },
  котлета: { anySauce: true },
  наггетсы: counted,
  стрипсы: counted,
  палочки: counted,
  кольца: counted,
  хинкали: counted,
  манты: counted,
  пельмени: counted,
  гедза: counted,
  долма: counted,
  сырники: counted,
  драники: counted,
  блин: { reads: minced, number: 'pieces' },
  чай: { reads: { черный: 'черный чай', зеленый: 'зеленый чай', ...iced } },
  кофе: { borrows: 'торт, синнабон', reads: { черный: 'американо', ...iced } },
  матча: { reads: iced },
  какао: { reads: iced },
};
