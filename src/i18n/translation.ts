type RussianKeys<Key> = Key extends `${infer Stem}_other`
  ? `${Stem}_${"few" | "many" | "other"}`
  : Key;

/** The keys of an English resource, with the two further plural forms that Russian needs. */
export type Translation<Resource> = {
  [Key in keyof Resource as RussianKeys<Key>]: Resource[Key] extends string
    ? string
    : Translation<Resource[Key]>;
};
