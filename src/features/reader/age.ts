export interface Age {
  unit: 'now' | 'minutes' | 'hours' | 'days';
  count: number;
}

/** A clock that runs behind the relay's gives "now". */
export function ageOf(isoTime: string, now: Date): Age {
  const minutes = Math.floor((now.getTime() - Date.parse(isoTime)) / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return { unit: 'now', count: 0 };
  if (hours < 1) return { unit: 'minutes', count: minutes };
  if (hours < 48) return { unit: 'hours', count: hours };
  return { unit: 'days', count: Math.floor(hours / 24) };
}
