import { parse } from "valibot";
import type { Orm } from "@/database/connection";
import { changeSession, requireSession } from "@/database/queries/sessions";
import { requireActiveTariff } from "@/database/queries/tariffs";
import type { SessionChanges } from "@/rules/audit";
import { reasonSchema, vehicleSchema, type VehicleInput } from "@/rules/inputs";
import { Refusal } from "@/rules/refusal";
import { canUndoPayment, isPaid, UNPAID, type Session } from "@/rules/session";
import { termsOf } from "@/rules/tariff";
import { isBeforeStamp, toStamp } from "@/rules/time";
import { recordAudit } from "./audit";
import type { Core } from "./core";
import type { ReasonedRequest } from "./exit";

export interface Correction extends VehicleInput {
  sessionId: string;
  entryAt: Date;
}

/** Stores the fields that differ, with an audit entry of their old and new values. */
async function applyEdit(
  core: Core,
  orm: Orm,
  session: Session,
  wanted: SessionChanges,
  reason?: string,
): Promise<Session> {
  const fields = (Object.keys(wanted) as (keyof SessionChanges)[]).filter(
    (field) => wanted[field] !== session[field],
  );
  if (fields.length === 0) return session;
  const valuesIn = (source: SessionChanges): SessionChanges =>
    Object.fromEntries(fields.map((field) => [field, source[field]]));

  const after = valuesIn(wanted);
  const expected = isPaid(session) ? "paid" : "parked";
  const edited = await changeSession(orm, session.id, expected, {
    ...after,
    updatedAt: toStamp(core.now()),
  });
  await recordAudit(core, orm, edited, "edit", { before: valuesIn(session), after, reason });
  return edited;
}

export function correctSession(core: Core, correction: Correction): Promise<Session> {
  return core.db.write(async (orm) => {
    const session = await requireSession(orm, correction.sessionId);
    const vehicle = parse(vehicleSchema, correction);
    const entryAt = toStamp(correction.entryAt);
    if (session.state !== "parked") throw new Refusal("notParked");
    if (entryAt !== session.entryAt && isBeforeStamp(core.now(), entryAt))
      throw new Refusal("entryInFuture");

    const tariffSnapshot =
      vehicle.tariffId === session.tariffId
        ? session.tariffSnapshot
        : termsOf(await requireActiveTariff(orm, vehicle.tariffId));
    return applyEdit(core, orm, session, { ...vehicle, entryAt, tariffSnapshot });
  });
}

export function undoPayment(core: Core, { sessionId, reason }: ReasonedRequest): Promise<Session> {
  return core.db.write(async (orm) => {
    const session = await requireSession(orm, sessionId);
    if (!isPaid(session)) throw new Refusal("notPaid");
    if (!canUndoPayment(session, core.now())) throw new Refusal("undoTooLate");
    return applyEdit(core, orm, session, UNPAID, parse(reasonSchema, reason));
  });
}
