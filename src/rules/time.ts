export const epochSeconds = (moment: Date): number => Math.floor(moment.getTime() / 1000);

/** The stored form of a time: UTC in whole seconds, which sorts as text. */
export const toStamp = (moment: Date): string => `${moment.toISOString().slice(0, 19)}Z`;

export const isBeforeStamp = (moment: Date, stamp: string): boolean => toStamp(moment) < stamp;
