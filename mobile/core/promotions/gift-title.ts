export const dishTitle = (name: string, portion: string | null): string =>
  portion ? `${name}, ${portion}` : name;
