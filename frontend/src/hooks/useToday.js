import { useEffect, useState } from 'react';
import { shiftDay, tokyoDay, tokyoDayStart } from '#common/calendar.js';

/** Today in Tokyo. The component is drawn again when the day changes. */
export function useToday() {
  const [midnights, setMidnights] = useState(0);
  const today = tokyoDay();
  useEffect(() => {
    const left = Date.parse(tokyoDayStart(shiftDay(today, 1))) - Date.now();
    const timer = setTimeout(() => setMidnights(midnights + 1), left);
    return () => clearTimeout(timer);
  }, [today, midnights]);
  return today;
}
