import {
  addDays,
  Schedule,
  weekdays,
  type OpeningWindow,
  type Service,
  type ServiceInput,
} from '@foyer/domain';
import type { Form } from '@/lib/hooks/use-form';

export interface ServiceFormProps {
  form: Form<ServiceInput, Omit<Service, 'id'>>;
}

export const officeHours: OpeningWindow[] = [['09:00', '17:00']];

export const workingDays = weekdays.slice(0, 5);

export const blankService = (categoryId: string): ServiceInput => ({
  categoryId,
  name: '',
  summary: '',
  description: '',
  priceNote: '',
  durationMin: 60,
  teamId: null,
  coverPhotoId: null,
  notePrompt: '',
  noteRequired: false,
  asksAccess: true,
  schedule: Schedule.parse({
    weeklyHours: Object.fromEntries(workingDays.map((day) => [day, officeHours])),
  }),
});

/** Special dates that have passed would only pile up. Yesterday's may still run past midnight. */
export function withoutPastDates({ schedule, ...service }: Service, today: string): ServiceInput {
  const current = Object.entries(schedule.overrides).filter(([date]) => date >= addDays(today, -1));
  return { ...service, schedule: { ...schedule, overrides: Object.fromEntries(current) } };
}
