export interface Habit {
  /** Other kinds that it borrows as a name: «Бургер» among the pizzas is a pizza. */
  borrows?: string;
  /** Fillings that make no difference beside another: every pizza has cheese. */
  plain?: string;
  /** Beside a main filling or a known name, these tell two apart only where both name theirs. */
  trimmings?: string;
  /** So do these, beside anything: «Сырники с ягодами». */
  servedWith?: string;
  /** Words that mean something else here. */
  reads?: Record<string, string>;
  /** It has its usual meat whatever else is named: «Шаурма с сыром». */
  keepsMeat?: true;
  /** A sauce on one side only makes no difference, as with every dish that is no holder of others. */
  anySauce?: true;
  /** Except these, which make another dish of it: «Шаурма терияки». */
  tellingSauces?: string;
  /** Where it is from makes no difference, as with a classic: «Пельмени уральские». */
  anyHomeland?: true;
  /** It has one recipe: always, like a national dish, or where it has a name, like «Борщ». */
  classic?: 'always' | 'by name' | 'never';
  /** Whatever follows its meat or fish is only on the plate: «Сибас с травами». */
  isPlated?: true;
  /** It is not cooked, so cheese and mushrooms too are only on the plate. */
  isRaw?: true;
  /** A cream or a jam is put on it, and not into it, as with a classic. */
  isDressed?: true;
  /** Without a filling or a name it could be anything, so no two such are the same. */
  needsRecipe?: true;
  /** Another kind that is often filed under it, and is never its filling. */
  filedWith?: string;
  /** A bare number beside it counts pieces, or centimetres. */
  number?: 'pieces' | 'centimetres';
  /** What a word says as well, when the name says nothing else. */
  alone?: Record<string, string>;
}

const LIGHT_VEGETABLES = `
  томат, огурец, перец, морковь, кукуруза, горох, шпинат, руккола, салат, сельдерей, редис, кабачок,
  брокколи, спаржа, оливки, каперсы, базилик, лимон, лайм`;
const SIDES = 'картофель, пюре, рис, гречка, булгур, кускус, паста';

const counted: Habit = { number: 'pieces' };
const dumplings: Habit = { number: 'pieces', anySauce: true, anyHomeland: true };
const stew: Habit = { servedWith: `${SIDES}, огурец`, classic: 'always' };
const rawPlate: Habit = { anySauce: true, isPlated: true, isRaw: true };
const sandwich: Habit = { plain: 'томат, огурец, салат', trimmings: `сыр, ${LIGHT_VEGETABLES}` };
const withToppings: Habit = {
  isDressed: true,
  number: 'pieces',
  servedWith: 'сгущенка, мед, ягоды, фрукты, карамель, соленая карамель',
};
const iced = { холодный: 'айс', лед: 'айс' };
const minced = { фарш: 'мясо', говядина: 'мясо' };
const meatPastry: Habit = { reads: { фарш: 'мясо' }, anyHomeland: true };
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
  '': { reads: { темпура: 'фри' }, trimmings: 'лимон, лайм, руккола, базилик', number: 'pieces' },
  пицца: {
    borrows:
      'бургер, шаурма, шашлык, хот дог, тако, буррито, лазанья, торт, оджахури, чахохбили, тарелка, люля, кофе',
    plain: 'сыр, томат, сливки, тарелка',
    trimmings: LIGHT_VEGETABLES,
    reads: {
      домашний: 'фирменный',
      вегетарианский: 'овощи',
      морской: 'морепродукты',
      целый: 'порция',
      кусок: 'мини',
    },
    alone: { ананас: 'гавайская' },
    needsRecipe: true,
    number: 'centimetres',
  },
  пирог: { reads: minced, anyHomeland: true, number: 'centimetres' },
  пирожок: { reads: minced, anyHomeland: true, trimmings: 'рис' },
  кутаб: { reads: minced },
  хычин: { reads: minced },
  беляш: meatPastry,
  чебурек: meatPastry,
  самса: meatPastry,
  круассан: sandwich,
  брускетта: { ...sandwich, trimmings: `${sandwich.trimmings}, авокадо, яйцо, страчателла` },
  тост: sandwich,
  хлеб: { reads: { черный: 'ржаной' } },
  вафля: { plain: 'мороженое, корица' },
  торт: { reads: { кусок: 'порция', целый: 'xl' } },
  ролл: {
    borrows: 'тартар из, бургер, торт, кофе',
    plain: 'рис',
    trimmings: 'огурец, такуан, перец, салат, унаги соус, ореховый соус',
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
    needsRecipe: true,
    number: 'pieces',
  },
  суши: sushi,
  гункан: sushi,
  сет: counted,
  бургер: {
    keepsMeat: true,
    reads: { рваный: 'пулд' },
    plain: 'томат, огурец, котлета, салат',
    alone: { сыр: 'чизбургер' },
  },
  шаурма: {
    borrows: 'бургер',
    keepsMeat: true,
    plain: 'томат, огурец, капуста, морковь, салат',
    reads: { вегетарианский: 'овощи' },
    anySauce: true,
    tellingSauces: 'терияки, барбекю, карри',
  },
  сэндвич: sandwich,
  врап: { ...sandwich, anySauce: true },
  кесадилья: { trimmings: LIGHT_VEGETABLES, anySauce: true },
  поке: { trimmings: `авокадо, чука, ${LIGHT_VEGETABLES}`, anySauce: true },
  салат: {
    classic: 'by name',
    plain: 'салат',
    trimmings: `сыр, яйцо, орех, ${LIGHT_VEGETABLES}`,
    reads: { вегетарианский: 'овощи', морской: 'морепродукты', теплый: 'подогретый' },
    alone: { свежий: 'овощи' },
    anySauce: true,
  },
  суп: {
    classic: 'by name',
    plain: 'лапша, яйцо, сливки, картофель',
    alone: {
      лапша: 'курица',
      тыква: 'крем',
      брокколи: 'крем',
      сыр: 'крем',
      чечевица: 'крем',
      рыба: 'уха',
    },
  },
  лапша: {
    trimmings: `яйцо, ${LIGHT_VEGETABLES}`,
    reads: {
      гречка: 'соба',
      рис: 'рисовая лапша',
      яйцо: 'яичная лапша',
      пшеница: 'удон',
      вегетарианский: 'овощи',
    },
  },
  рис: { reads: { вок: 'тяхан', жареный: 'тяхан' }, trimmings: `яйцо, ${LIGHT_VEGETABLES}` },
  паста: {
    classic: 'by name',
    filedWith: 'лапша',
    reads: { морской: 'морепродукты' },
    plain: 'сыр, сливки',
    trimmings: LIGHT_VEGETABLES,
    anySauce: true,
  },
  ризотто: { plain: 'сыр, сливки', trimmings: LIGHT_VEGETABLES },
  картофель: {
    reads: { домашний: 'жареный', айдахо: 'деревенский', дольки: 'деревенский' },
    alone: { грибы: 'жареный' },
  },
  шашлык: { plain: 'стейк, томат', anySauce: true, anyHomeland: true, isPlated: true },
  люля: { trimmings: LIGHT_VEGETABLES, anyHomeland: true },
  стейк: {
    reads: { 'нью йорк': 'стриплойн' },
    servedWith: SIDES,
    classic: 'by name',
    anyHomeland: true,
    isPlated: true,
  },
  медальоны: { servedWith: SIDES, isPlated: true },
  бефстроганов: stew,
  гуляш: stew,
  азу: stew,
  жаркое: { trimmings: LIGHT_VEGETABLES, anyHomeland: true },
  плов: { classic: 'never', anyHomeland: true, servedWith: 'нут, изюм, барбарис, яйцо' },
  соленья: { classic: 'always' },
  тарелка: { needsRecipe: true, classic: 'always', trimmings: LIGHT_VEGETABLES },
  табака: { servedWith: SIDES, reads: { целый: 'порция' } },
  рулетики: { plain: 'сыр', anyHomeland: true },
  котлета: { anyHomeland: true },
  ханум: { classic: 'never', anyHomeland: true },
  лепешка: { anyHomeland: true },
  морс: { anyHomeland: true },
  // Dried fruit and berries are two compotes, and a plain «Компот» may be either.
  компот: { anyHomeland: true, servedWith: 'сухофрукты, ягоды' },
  квас: { anyHomeland: true },
  'тартар из': rawPlate,
  карпаччо: rawPlate,
  сок: { anyHomeland: true },
  наггетсы: counted,
  стрипсы: counted,
  палочки: counted,
  кольца: counted,
  хинкали: dumplings,
  манты: dumplings,
  пельмени: dumplings,
  вареники: { ...dumplings, reads: { пюре: 'картофель' } },
  гедза: dumplings,
  долма: counted,
  сырники: withToppings,
  оладьи: withToppings,
  драники: { ...counted, anyHomeland: true },
  яичница: { servedWith: 'тост, хлеб' },
  бенедикт: { servedWith: 'тост, хлеб, булочка, вафля' },
  шакшука: { servedWith: 'тост, хлеб, лепешка, чиабатта, пита, страчателла' },
  блин: { reads: minced, trimmings: 'сыр, рис', number: 'pieces' },
  чай: {
    reads: { черный: 'черный чай', зеленый: 'зеленый чай', ...iced },
    alone: { бергамот: 'эрл грей' },
  },
  коктейль: { borrows: 'пряник' },
  кофе: { borrows: 'торт, синнабон', reads: { черный: 'американо', двойной: 'xl', ...iced } },
  лимонад: { reads: { груша: 'дюшес' } },
  вода: { classic: 'always' },
  соус: { reads: { красный: 'томат', гранат: 'наршараб', орех: 'ореховый соус' } },
  матча: { reads: iced },
  какао: { reads: iced },
};

/** How these come when they are a dish by themselves: «Язык» is «Язык отварной». */
export const usualWays: Record<string, string> = {
  крылья: 'фри, жареный',
  ножки: 'фри, жареный',
  ребра: 'запеченный, жареный',
  рулька: 'запеченный',
  печень: 'жареный',
  язык: 'вареный',
  щеки: 'тушеный, пюре',
  арахис: 'соленый, жареный',
  фисташка: 'соленый, жареный',
  сельдь: 'соленый, маринованный, русский, картофель',
  брокколи: 'вареный, паровой',
  'цветная капуста': 'вареный, паровой',
  раки: 'вареный',
  сало: 'соленый',
  камамбер: 'запеченный',
};
