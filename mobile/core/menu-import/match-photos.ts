import { dishCards, menuNameKey, splitPortion, type MenuSection } from '@yuzhny-stol/contract';

/** Why a photo goes on no dish: none has its name, several do, or another photo took the dish. */
export type Miss = 'no_dish' | 'several_dishes' | 'taken';

export type PhotoMatch<Photo> = { photo: Photo; dishIds: string[] } | { photo: Photo; miss: Miss };

const CYRILLIC = 'абвгдежзийклмнопрстуфхцчшщъыьэюя';
const LATIN = 'a b v g d e zh z i i k l m n o p r s t u f h c ch sh sh  i  e iu ia'.split(' ');

/** Letters and digits in Latin, so that «Филадельфия», `filadelfiya` and `filadel-fija` are one. */
function soundOf(name: string): string {
  return menuNameKey(name)
    .replace(/[а-я]/g, (letter) => LATIN[CYRILLIC.indexOf(letter)] ?? '')
    .replace(/[^a-z\d]/g, '')
    .replace(/sh?ch/g, 'sh')
    .replace(/kh/g, 'h')
    .replace(/ts|tz|cz/g, 'c')
    .replace(/x/g, 'ks')

    .replace(/[yj]/g, 'i')

    .replace(/i[eo]/g, 'e')
    .replace(/([a-z])\1+/g, '$1');
}

/** What a file may be named for, the fullest first: then without a number, a copy's mark and a size. */
function readingsOf(fileName: string): string[] {
  const whole = fileName.replace(/\.\w{3,4}$/, '').replaceAll('_', ' ');
  const unnumbered = whole.replace(/^\d+[\s.)-]+/, '');
  const uncopied = (name: string): string =>
    name.replace(/[\s—-]*(?:\(\d+\)|копия|copy|\s\d)$/i, '');
  const bare = [whole, unnumbered].map(uncopied);
  return [whole, unnumbered, ...bare, ...bare.map((name) => splitPortion(name).name)];
}

/** Finds each photo's dish by the file's name, which may begin with the dish's category. */
export function matchPhotos<Photo extends { name: string }>(
  photos: Photo[],
  menu: MenuSection[],
): PhotoMatch<Photo>[] {
  const cardsByName = new Map<string, Set<string[]>>();
  for (const category of menu) {
    for (const sizes of dishCards(category.dishes)) {
      const dishIds = sizes.map(({ id }) => id);
      const { name } = sizes[0];
      for (const known of [name, splitPortion(name).name, `${category.name} ${name}`].map(
        soundOf,
      )) {
        if (known) cardsByName.set(known, (cardsByName.get(known) ?? new Set()).add(dishIds));
      }
    }
  }

  const taken = new Set<string[]>();
  // The shortest name goes first, so that «Борщ» wins over «Борщ (2)».
  return [...photos]
    .sort((a, b) => a.name.length - b.name.length)
    .map((photo) => {
      const cards = readingsOf(photo.name)
        .map((name) => cardsByName.get(soundOf(name)))
        .find(Boolean);
      const [dishIds, rival] = cards ?? [];
      if (!dishIds) return { photo, miss: 'no_dish' };
      if (rival) return { photo, miss: 'several_dishes' };
      if (taken.has(dishIds)) return { photo, miss: 'taken' };
      taken.add(dishIds);
      return { photo, dishIds };
    });
}
