/** The shape that a Japanese catalog must have, given its English counterpart. */
export type Catalog<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Catalog<English[Key]>;
};
