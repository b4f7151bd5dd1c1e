const collator = new Intl.Collator('en', {numeric: true});

/** Puts "Tracker 2" before "Tracker 10", whatever collation the database was made with. */
export const compareNames = (a: string, b: string): number =>
  collator.compare(a, b);
