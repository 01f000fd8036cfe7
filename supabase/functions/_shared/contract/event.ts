import * as z from 'zod/mini';

/** Closed lists leave no room for a user's text, values or names. */
export const usageEventSchema = z.strictObject({
  installId: z.guid(),
  screen: z.enum([
    'welcome',
    'setup',
    'week',
    'log',
    'fill_in',
    'note',
    'outcome',
    'plan',
    'review',
    'playbook',
    'area',
    'past_week',
    'trends',
    'settings',
    'goal',
    'review_day',
    'privacy',
    'paywall',
  ]),
  action: z.enum([
    'view',
    'finish_setup',
    'log_time',
    'note_change',
    'record_outcome',
    'delete_entry',
    'edit_plan',
    'edit_area',
    'edit_goal',
    'start_review',
    'confirm_week',
    'reopen_review',
    'request_draft',
    'request_summary',
    'choose_plan',
    'export_backup',
    'restore_backup',
    'subscribe',
    'restore_purchases',
  ]),
});

export type UsageEvent = z.infer<typeof usageEventSchema>;
