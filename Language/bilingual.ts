type ArabicForm = "zero" | "one" | "two" | "few" | "many" | "other";

type ArabicKey<Key> = Key extends `${infer Base}_${ArabicForm}` ? `${Base}_${ArabicForm}` : Key;

/** The type check fails unless Arabic has every English key, and all six forms of every plural. */
export const bilingual = <const English extends Record<string, string>>(
  en: English,
  ar: NoInfer<Record<ArabicKey<keyof English>, string>>,
) => ({ en, ar });

/*
Pairs one subject's English and Arabic strings.
*/
