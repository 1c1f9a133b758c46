// Spanish ("tú") for Mexico and the U.S. Model-written, and not yet reviewed by a native speaker.
export * from './cards';
export * from './countries';
export * from './everywhere';
export * from './family';
export * from './identity-questions';
export * from './joining';
export * from './looking-after';
export * from './mail';
export * from './money';
export * from './partners';
export * from './problems';
export * from './records';
export * from './refusals';
export * from './routine';
export * from './saving';
export * from './sending';
export * from './settings';
