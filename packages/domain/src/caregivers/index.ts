export * from './caregiver-endpoints';
