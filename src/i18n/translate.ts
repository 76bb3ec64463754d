import { I18n } from "i18n-js";
import { LANGUAGES, type Language } from "@/rules/site";
import { backup } from "./messages/backup";
import { checkIn } from "./messages/checkIn";
import { common } from "./messages/common";
import { exit } from "./messages/exit";
import { fee } from "./messages/fee";
import { input } from "./messages/input";
import { onSite } from "./messages/onSite";
import { printing } from "./messages/printing";
import { refusal } from "./messages/refusal";
import { reports } from "./messages/reports";
import { session } from "./messages/session";
import { settings } from "./messages/settings";
import { setup } from "./messages/setup";
import { slips } from "./messages/slips";
import type { Messages } from "./messages/types";

export const CATALOGUE = {
  backup,
  checkIn,
  common,
  exit,
  fee,
  input,
  onSite,
  printing,
  refusal,
  reports,
  session,
  settings,
  setup,
  slips,
};

type Catalogue = typeof CATALOGUE;
export type MessageKey = {
  [Subject in keyof Catalogue]: `${Subject}.${keyof Catalogue[Subject] & string}`;
}[keyof Catalogue];

type Slots<Phrase> = Phrase extends { other: infer Plural }
  ? Slots<Plural> | "count"
  : Phrase extends `${string}%{${infer Slot}}${infer Rest}`
    ? Slot | Slots<Rest>
    : never;

type SlotsOf<Key> = Key extends `${infer Subject extends keyof Catalogue}.${infer Name}`
  ? Catalogue[Subject] extends Record<Name, Record<Language, infer Phrase>>
    ? Slots<Phrase>
    : never
  : never;

/** The type check demands a value for each %{slot} of the message. */
export type Translate = <Key extends MessageKey>(
  key: Key,
  ...values: [SlotsOf<Key>] extends [never] ? [] : [Record<SlotsOf<Key>, string | number>]
) => string;

const mapValues = <From, To>(record: Record<string, From>, map: (value: From) => To) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, map(value)]));

const phrasesIn = (language: Language) =>
  mapValues<Messages, object>(CATALOGUE, (messages) =>
    mapValues(messages, (message) => message[language]),
  );

const i18n = new I18n(
  Object.fromEntries(LANGUAGES.map((language) => [language, phrasesIn(language)])),
);

export const translator =
  (locale: Language): Translate =>
  (key, ...[values]) =>
    i18n.t(key, { ...values, locale });
