export const APP_NAME = 'Breastfeeding Baby Tracker';
