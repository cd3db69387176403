export const DRINK = 'напиток';
export const EXTRA = 'добавка';
/** Whatever its name, a dish of one of these courses is no stand-in for a dish of another. */
export const coursesApart = [DRINK, 'десерт', EXTRA];
