interface Plural {
  one: string;
  other: string;
}

/** The same keys as the English table. Polish also needs a form for 2 to 4, 22 to 24 and so on. */
export type InPolish<Table> = {
  [Key in keyof Table]: Table[Key] extends string
    ? string
    : Table[Key] extends Plural
      ? Plural & { few: string }
      : InPolish<Table[Key]>;
};

export type Paths<Table> = {
  [Key in keyof Table & (string | number)]: Table[Key] extends string | Plural
    ? `${Key}`
    : `${Key}.${Paths<Table[Key]>}`;
}[keyof Table & (string | number)];
