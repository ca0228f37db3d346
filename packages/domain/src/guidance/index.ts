export * from './doctor-advice';
export * from './guidance-sources';
export * from './intake-guidance';
export * from './warning-signs';
