import { parse } from "valibot";
import type { Orm } from "@/database/connection";
import { lastWrittenAt } from "@/database/queries/audit";
import { findParkedByPlate, insertSession, nextSequence } from "@/database/queries/sessions";
import { requireSite, updateSite } from "@/database/queries/site";
import { requireActiveTariff } from "@/database/queries/tariffs";
import { vehicleSchema, type VehicleInput } from "@/rules/inputs";
import { UNPAID, type Session } from "@/rules/session";
import { termsOf } from "@/rules/tariff";
import { formatTicketCode, ticketDay } from "@/rules/ticketCode";
import { isBeforeStamp, toStamp } from "@/rules/time";
import { recordAudit } from "./audit";
import type { Core } from "./core";

export interface CheckInRequest extends VehicleInput {
  /** The attendant has seen the warnings and goes on. */
  confirmed?: boolean;
}

export interface CheckInWarnings {
  /** A parked session with the same plate. */
  duplicate: Session | null;
  /** The last recorded time, when the phone's clock is behind it. */
  clockBehind: string | null;
}

export type CheckInOutcome =
  { session: Session; warnings?: undefined } | { session?: undefined; warnings: CheckInWarnings };

async function findWarnings(orm: Orm, plate: string, now: Date): Promise<CheckInWarnings | null> {
  const duplicate = await findParkedByPlate(orm, plate);
  const lastAt = await lastWrittenAt(orm);
  const clockBehind = lastAt && isBeforeStamp(now, lastAt) ? lastAt : null;
  return duplicate || clockBehind ? { duplicate, clockBehind } : null;
}

async function takeTicketCode(orm: Orm, now: Date): Promise<string> {
  const site = await requireSite(orm);
  const day = ticketDay(now);
  const sequence = await nextSequence(orm, site, day);
  await updateSite(orm, { seqDay: day, nextSeq: sequence + 1 });
  return formatTicketCode(site.ticketPrefix, day, sequence);
}

export function checkIn(core: Core, request: CheckInRequest): Promise<CheckInOutcome> {
  return core.db.write(async (orm) => {
    const vehicle = parse(vehicleSchema, request);
    const now = core.now();
    const warnings = request.confirmed ? null : await findWarnings(orm, vehicle.plate, now);
    if (warnings) return { warnings };

    const stamp = toStamp(now);
    const session: Session = {
      ...vehicle,
      ...UNPAID,
      id: core.newId(),
      tariffSnapshot: termsOf(await requireActiveTariff(orm, vehicle.tariffId)),
      ticketCode: await takeTicketCode(orm, now),
      entryAt: stamp,
      voidReason: null,
      voidedAt: null,
      ticketPrinted: false,
      createdAt: stamp,
      updatedAt: stamp,
    };
    await insertSession(orm, session);
    await recordAudit(core, orm, session, "create");
    return { session };
  });
}
