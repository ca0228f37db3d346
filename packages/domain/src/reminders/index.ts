export * from './describe-reminder';
export * from './lock-screen-content';
export * from './plan-reminders';
export * from './reminder';
export * from './reminder-subjects';
