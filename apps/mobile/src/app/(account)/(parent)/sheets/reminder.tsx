export { ReminderSheet as default } from '../../../../features/reminders/reminder-sheet';
