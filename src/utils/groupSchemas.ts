import { object, string, type InferType } from 'yup';
import type { GroupPrivacy, ReportReason } from '@/domain/apiTypes';

const longTextSchema = string().trim().defined().max(1000, 'Use at most 1,000 characters.');

export const groupSchema = object({
  name: string().trim().required('Give your group a name.').max(60, 'Use at most 60 characters.'),
  description: longTextSchema,
  privacy: string<GroupPrivacy>().required(),
  coverUrl: string().nullable().defined(),
});

export type GroupValues = InferType<typeof groupSchema>;

export const reportSchema = object({
  reason: string<ReportReason>().required('Choose a reason.'),
  note: longTextSchema.when('reason', { is: 'other', then: (schema) => schema.required('Tell us what’s wrong.') }),
});
