/** The shape of a locale: the keys of the Chinese text, each with an optional singular form. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & { [Key in keyof Source & string as `${Key}_one`]?: string };
