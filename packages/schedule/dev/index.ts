export { createPayload, createSchedule, createSet, createStage } from './factories';
export type { PayloadOverrides, SetPayload, StagePayload } from './factories';
export { generatePayload } from './generate-payload';
export { samplePayload } from './sample/sample-payload';
