import type { Language } from "@/rules/site";

type Phrase = string | { one: string; other: string };

/** Every message in every language: leaving one out fails the type check. */
export type Messages<Key extends string = string> = Record<Key, Record<Language, Phrase>>;
