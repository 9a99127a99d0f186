/** The keys of an English namespace, each with any text: a missing or extra key fails `tsc`. */
export type Translation<Source> = {
  readonly [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};
