type ArabicPlural = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

/** Every key of the English text, with all six Arabic forms of each plural. */
export type ArabicOf<English> = {
  [
    Key in keyof English as Key extends `${infer Stem}_other`
      ? `${Stem}_${ArabicPlural}`
      : Key
  ]: English[Key] extends string ? string : ArabicOf<English[Key]>;
};
