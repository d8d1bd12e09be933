import {z} from 'zod';
import {VISIBILITIES, type Visibility} from '../../../types/platforms';
import {AppError, getErrorCode} from '../../Helpers/appError';
import {parseTitle} from '../../Helpers/broadcastTitle';
import {formatStartTime} from './broadcastInsertion';

export interface BroadcastFormValues {
  /** May contain `{date}`. */
  title: string;
  visibility: Visibility;
  scheduledAt: Date | null;
}

/** The first full hour of local time that is more than 30 minutes away. */
export function getDefaultStartTime(): Date {
  const startTime = new Date(Date.now() + 90 * 60000);
  startTime.setMinutes(0, 0, 0);
  return startTime;
}

export function parseFormTitle(values: BroadcastFormValues, languageTag: string): string {
  return parseTitle(values.title, values.scheduledAt ?? new Date(), languageTag);
}

export function parseFormStartTime({scheduledAt}: BroadcastFormValues): string | null {
  if (scheduledAt && scheduledAt.getTime() <= Date.now()) {
    throw new AppError('startTimeInPast', `scheduledAt ${scheduledAt.toISOString()} has passed`);
  }
  return scheduledAt && formatStartTime(scheduledAt.getTime());
}

/** The title's rule depends on `scheduledAt`, so the fields are checked together. */
export function createBroadcastFormSchema(
  languageTag: string,
): z.ZodType<BroadcastFormValues, BroadcastFormValues> {
  const parsers = {title: parseFormTitle, scheduledAt: parseFormStartTime};
  return z
    .object({title: z.string(), visibility: z.enum(VISIBILITIES), scheduledAt: z.date().nullable()})
    .superRefine((values, context) => {
      for (const [fieldName, parseField] of Object.entries(parsers)) {
        try {
          parseField(values, languageTag);
        } catch (error) {
          context.addIssue({code: 'custom', path: [fieldName], message: getErrorCode(error)});
        }
      }
    });
}
