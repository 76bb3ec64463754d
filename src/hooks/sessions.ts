import { keepPreviousData, useQueryClient, type QueryKey } from "@tanstack/react-query";
import { router } from "expo-router";
import { useCallback, useId, useState } from "react";
import type { Orm } from "@/database/connection";
import { lastWrittenAt, listAuditEntries } from "@/database/queries/audit";
import { countParked, listParked } from "@/database/queries/onSite";
import { findLastSession, findSession, hasSessions } from "@/database/queries/sessions";
import type { Session } from "@/rules/session";
import { checkIn } from "@/services/checkIn";
import type { Core } from "@/services/core";
import { correctSession, undoPayment } from "@/services/corrections";
import { collectPayment, voidSession } from "@/services/exit";
import { searchSessions } from "@/services/lookup";
import { useCore, useWrite } from "./core";
import { useScreenQuery } from "./screenQuery";

/** Every read of sessions or their audit entries has a key that starts with this. */
export const SESSIONS_KEY = ["sessions"];

const sessionKey = (id: string) => [...SESSIONS_KEY, "one", id];

const FIRST_PAGE = 16;

/** Undefined until it is known. */
function useRead<Data>(queryKey: QueryKey, read: (orm: Orm) => Promise<Data>) {
  const { db } = useCore();
  return useScreenQuery({ queryKey, queryFn: () => db.read(read) }).data;
}

export const useSession = (id: string) => useRead(sessionKey(id), (orm) => findSession(orm, id));

export const useSessionHistory = (id: string) =>
  useRead([...SESSIONS_KEY, "history", id], (orm) => listAuditEntries(orm, id)) ?? [];

export const useHasSessions = (tariffId?: string) =>
  useRead([...SESSIONS_KEY, "exist", tariffId], (orm) => hasSessions(orm, tariffId));

export const useLastSession = () => useRead([...SESSIONS_KEY, "last"], findLastSession);

export const useLastWrittenAt = () => useRead([...SESSIONS_KEY, "lastWritten"], lastWrittenAt);

/** Gives how many of a type are parked, or of all types for null. */
export function useParkedCounts() {
  // One read for each screen, or the one in front would redraw the hidden one.
  const data = useRead([...SESSIONS_KEY, "counts", useId()], countParked) ?? [];
  return (tariffId: string | null) =>
    data.reduce(
      (total, type) =>
        tariffId === null || type.tariffId === tariffId ? total + type.parked : total,
      0,
    );
}

/** Reads one screenful, and twice as much each time the list is scrolled to its end. */
function useGrowingList(filter: string, read: (limit: number) => Promise<Session[]>) {
  const [grown, setGrown] = useState({ filter, limit: FIRST_PAGE });
  const limit = grown.filter === filter ? grown.limit : FIRST_PAGE;
  const { data, isPlaceholderData } = useScreenQuery({
    queryKey: [...SESSIONS_KEY, "list", filter, limit],
    queryFn: () => read(limit),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    sessions: data ?? [],
    isEmpty: data?.length === 0 && !isPlaceholderData,

    loadMore() {
      if (data && data.length >= limit) setGrown({ filter, limit: limit * 2 });
    },
  };
}

export type SessionList = ReturnType<typeof useGrowingList>;

export function useParkedList(search: string, tariffId: string | null): SessionList {
  const { db } = useCore();
  return useGrowingList(`parked ${tariffId} ${search}`, (limit) =>
    db.read((orm) => listParked(orm, { search, tariffId, limit })),
  );
}

export function useSessionSearch(search: string): SessionList {
  const core = useCore();
  return useGrowingList(`search ${search}`, (limit) => searchSessions(core, search, limit));
}

/** Opens Session detail with the row already in hand, so that the fee shows on its first frame. */
export function useOpenSession() {
  const client = useQueryClient();
  return useCallback(
    (session: Session) => {
      const queryKey = sessionKey(session.id);
      client.setQueryData(queryKey, session);
      void client.invalidateQueries({ queryKey, refetchType: "none" });
      router.navigate(`/session/${session.id}`);
    },
    [client],
  );
}

/** For Enter in a search: opens the session if there is just one that could be meant. */
export function useOpenOnlyMatch() {
  const core = useCore();
  const openSession = useOpenSession();
  return async (search: string) => {
    const [best, next] = await searchSessions(core, search, 2);
    if (best && (!next || (best.state === "parked" && next.state !== "parked"))) openSession(best);
  };
}

function useSessionWrite<Input>(service: (core: Core, input: Input) => Promise<Session>) {
  const client = useQueryClient();
  return useWrite(
    async (core, input: Input) => {
      const session = await service(core, input);
      client.setQueryData(sessionKey(session.id), session);
      return session;
    },
    [SESSIONS_KEY],
  );
}

export const useCheckIn = () => useWrite(checkIn, [SESSIONS_KEY]);
export const useCollectPayment = () => useSessionWrite(collectPayment);
export const useVoidSession = () => useSessionWrite(voidSession);
export const useCorrectSession = () => useSessionWrite(correctSession);
export const useUndoPayment = () => useSessionWrite(undoPayment);
