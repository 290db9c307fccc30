import { nanoid } from '@reduxjs/toolkit';
import type { AllDayEvent, DeviceCalendar } from '../../src/services/deviceCalendar';

interface MemoryCalendar extends DeviceCalendar {
  events: Map<string, AllDayEvent>;
}

export function memoryCalendar({ allowed }: { allowed: boolean }): MemoryCalendar {
  const events = new Map<string, AllDayEvent>();
  return {
    events,
    requestAccess: async () => allowed,
    async add(event) {
      const id = nanoid();
      events.set(id, event);
      return id;
    },
    async update(id, event) {
      if (events.has(id)) {
        events.set(id, event);
      }
      return events.has(id);
    },
    async remove(id) {
      events.delete(id);
    },
  };
}
