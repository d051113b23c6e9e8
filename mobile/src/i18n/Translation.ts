/** The keys of an English catalogue, less the `_one` plurals that Chinese and Japanese lack. */
export type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
